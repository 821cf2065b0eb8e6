import { useState } from 'react';

import type { RunResults } from '@/db/cross-date-repository';
import { findPosition, isAcceptedTable, type MasterTable } from '@/domain/analyses/master-table';
import type { Candidate } from '@/domain/crossdating/types';

import { findRunOutdatedReason } from './outdated-run';

/** rowYear is the row that was tapped last; endYear differs from it after a shift. */
type Choice = { masterId: string; rowYear: number | null; endYear: number };

export type PositionSelection = {
  /** The position that Accept date applies to. */
  selectedPosition: Candidate | null;
  /** The selected position, or else a preview; null when the table is empty. */
  shownPosition: Candidate | null;
  /** The sample's date, if it rests on this table. */
  acceptedEndYear: number | null;
  viewportKey: string;
  selectRow: (endYear: number) => void;
  shiftTo: (endYear: number) => void;
};

/** Only the sample's accepted date or a reliable estimate is selected without a tap. */
export function usePositionSelection(results: RunResults, table: MasterTable): PositionSelection {
  const { run, sample } = results;
  const { masterId } = table;
  const { estimate, widthsUm } = run;
  const [lastChoice, setChoice] = useState<Choice | null>(null);
  const choice = lastChoice?.masterId === masterId ? lastChoice : null;

  const acceptedEndYear = isAcceptedTable(table, sample) ? sample.datedEndYear : null;
  const isReliable = estimate.confidence === 'high' && findRunOutdatedReason(results) === null;
  const reliableEndYear = isReliable ? estimate.endYear : null;
  const findAt = (endYear: number | null): Candidate | null =>
    endYear === null ? null : findPosition(table, widthsUm, endYear);
  const selectedPosition = findAt(choice?.endYear ?? acceptedEndYear ?? reliableEndYear);
  const rowYear = choice?.rowYear ?? null;

  return {
    selectedPosition,
    shownPosition: selectedPosition ?? findAt(estimate.endYear) ?? table.candidates[0] ?? null,
    acceptedEndYear,
    viewportKey: `${masterId} ${rowYear}`,
    selectRow: (endYear) => setChoice({ masterId, rowYear: endYear, endYear }),
    shiftTo: (endYear) => setChoice({ masterId, rowYear, endYear }),
  };
}
