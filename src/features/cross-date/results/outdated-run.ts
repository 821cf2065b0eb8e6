import type { RunResults } from '@/db/cross-date-repository';
import { hasChangedSupport } from '@/domain/analyses/acceptance';
import { isAcceptedTable } from '@/domain/analyses/master-table';

export type RunOutdatedReason = 'ringsEdited' | 'masterChanged';

/** Null while the estimate holds. A library change does not outdate the run of an accepted date. */
export function findRunOutdatedReason({
  run,
  sample,
  tables,
}: RunResults): RunOutdatedReason | null {
  if (run.outdated) return 'ringsEdited';
  const isAccepted = tables.some((table) => isAcceptedTable(table, sample));
  return !isAccepted && hasChangedSupport(run.estimate, tables) ? 'masterChanged' : null;
}
