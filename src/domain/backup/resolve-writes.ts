import type { RecordIndex } from './record-index';
import type { BackupEntry } from './record-schemas';
import { applyRenaming, listReplacedConflicts, type RestorePlan } from './restore-plan';

export type Write = { action: 'insert' | 'update'; entry: BackupEntry };

/**
 * Yields the write for each entry of the backup, and null where there is nothing to write. The runs
 * and analyses of both sides are always kept.
 */
export function* resolveWrites(
  entries: Iterable<BackupEntry | null>,
  device: RecordIndex,
  plan: RestorePlan,
  replacesConflicts: boolean,
): Generator<Write | null> {
  const replacedKeys = new Set(
    listReplacedConflicts(plan, replacesConflicts).map(({ type, id }) => `${type} ${id}`),
  );
  const addedAnalysisCounts = new Map<string, number>();

  function createWrite(entry: BackupEntry, isStored: boolean, conflictKey: string): Write | null {
    if (!isStored) return { action: 'insert', entry };
    return replacedKeys.has(conflictKey) ? { action: 'update', entry } : null;
  }

  /** Both sides may have appended an analysis to one run, at the same rank. */
  function allocateRank(runId: string): number | undefined {
    const nextRank = device.nextRanks.get(runId);
    if (nextRank === undefined) return undefined;
    const addedCount = addedAnalysisCounts.get(runId) ?? 0;
    addedAnalysisCounts.set(runId, addedCount + 1);
    return nextRank + addedCount;
  }

  function resolveWrite(entry: BackupEntry): Write | null {
    const { type, record } = entry;
    switch (type) {
      case 'project':
        return createWrite(entry, device.projects.has(record.id), `project ${record.id}`);
      case 'sample': {
        const renamedEntry = { type, record: applyRenaming(record, plan.renamings) };
        return createWrite(renamedEntry, device.samples.has(record.id), `sample ${record.id}`);
      }
      case 'run':
        return createWrite(entry, device.nextRanks.has(record.id), `sample ${record.sampleId}`);
      case 'analysis': {
        if (device.analysisIds.has(record.id)) {
          return record.acceptance && createWrite(entry, true, `sample ${record.sampleId}`);
        }
        const rank = allocateRank(record.runId) ?? record.rank;
        return { action: 'insert', entry: { type, record: { ...record, rank } } };
      }
      case 'siteDating': {
        const isStored = device.siteDatingTimestamps.has(record.projectId);
        return createWrite(entry, isStored, `siteDating ${record.projectId}`);
      }
      case 'ownMaster':
        return createWrite(entry, device.ownMasters.has(record.id), `ownMaster ${record.id}`);
    }
  }

  for (const entry of entries) yield entry && resolveWrite(entry);
}
