import { type ReactElement, useMemo, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Card, Divider } from '@/components/layout/Card';
import { crossDateStrings } from '@/core/i18n/cross-date';
import { getOverlaySeries, type MasterTable } from '@/domain/analyses/master-table';
import type { OverlayMode } from '@/domain/analyses/overlay';
import { computeOverlap, MIN_OVERLAP_YEARS } from '@/domain/crossdating/overlap';
import type { Candidate } from '@/domain/crossdating/types';

import { OverlayChart } from './OverlayChart';
import { PositionStepper } from './PositionStepper';
import { SegmentStrip } from './SegmentStrip';

type OverlayCardProps = {
  widthsUm: readonly number[];
  table: MasterTable;
  position: Candidate;
  isSelected: boolean;
  /** A new value resets pan and zoom. */
  viewportKey: string;
  onShiftTo: (endYear: number) => void;
};

const strings = crossDateStrings.overlay;

export function OverlayCard(props: OverlayCardProps): ReactElement {
  const { widthsUm, table, position, isSelected, viewportKey, onShiftTo } = props;
  const { endYear } = position;
  const [mode, setMode] = useState<OverlayMode>('indices');
  const series = useMemo(() => getOverlaySeries(table, endYear), [table, endYear]);
  const statusLabel = crossDateStrings.masters.statuses[table.status];
  const title = `${table.masterName} · ${statusLabel}`;
  if (!series) return <Banner tone="info" title={title} message={strings.unavailable} />;

  const canShiftTo = (year: number): boolean =>
    table.series !== null &&
    computeOverlap(widthsUm.length, table.series, year).yearCount >= MIN_OVERLAP_YEARS;

  return (
    <Card>
      {statusLabel && <Banner isFlush tone="info" title={title} message={strings.savedValues} />}
      <OverlayChart
        key={viewportKey}
        {...{ widthsUm, series, endYear, mode }}
        masterName={table.masterName}
        onChangeMode={setMode}
      />
      <Divider />
      <PositionStepper {...{ position, isSelected, canShiftTo, onShiftTo }} />
      <Divider />
      <SegmentStrip {...{ widthsUm, series, endYear }} />
    </Card>
  );
}
