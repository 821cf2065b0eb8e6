import type { Incremental } from '../incremental';
import { getLabelKey, type RecordIndex } from './record-index';
import type { RecordCounts } from './record-schemas';
import type { Sample } from '../samples/sample';

/** A record that the backup and the device both hold, with different contents. */
export type Conflict = {
  type: 'project' | 'sample' | 'siteDating' | 'ownMaster';
  /** The project's ID for a site dating. */
  id: string;
  /** As the device has it. */
  name: string;
  /** The project that a sample belongs to. */
  projectName?: string | undefined;
  newerSide: 'backup' | 'device' | null;
  /** A sample that is finalized on the device is never replaced. */
  isLocked: boolean;
};

/** A sample of the backup whose Sample.sampleId another sample on the device has. */
export type Renaming = { oldLabel: string; newLabel: string };

export type RestorePlan = {
  addedCounts: RecordCounts;
  conflicts: Conflict[];
  /** By Sample.id. */
  renamings: Map<string, Renaming>;
};

function findNewerSide<T extends string | number>(backup: T, device: T): Conflict['newerSide'] {
  if (backup === device) return null;
  return backup > device ? 'backup' : 'device';
}

/** For records whose fields are scalars or flat arrays. The time of the last edit is no content. */
function haveEqualContent<T extends object>(first: T, second: T): boolean {
  return (Object.keys(first) as (keyof T)[]).every(
    (key) =>
      key === 'updatedAt' ||
      first[key] === second[key] ||
      (typeof first[key] === 'object' && String(first[key]) === String(second[key])),
  );
}

function* countAddedKeys(
  backupKeys: Iterable<string>,
  deviceKeys: { has: (key: string) => boolean },
): Incremental<number> {
  let addedCount = 0;
  for (const key of backupKeys) {
    if (!deviceKeys.has(key)) addedCount++;
    yield;
  }
  return addedCount;
}

function* indexLabels({ samples }: RecordIndex): Incremental<Map<string, string>> {
  const sampleIdsByLabel = new Map<string, string>();
  for (const sample of samples.values()) {
    sampleIdsByLabel.set(getLabelKey(sample), sample.id);
    yield;
  }
  return sampleIdsByLabel;
}

/** A sample that the device has keeps its label there; a new one gets the first unused number. */
function* planRenamings(
  backup: RecordIndex,
  device: RecordIndex,
): Incremental<Map<string, Renaming>> {
  const deviceLabels = yield* indexLabels(device);
  const backupLabels = yield* indexLabels(backup);

  function reserveLabel({ id, projectId, sampleId }: Sample): string {
    for (let number = 2; ; number++) {
      const label = `${sampleId} (${number})`;
      const key = getLabelKey({ projectId, sampleId: label });
      if (deviceLabels.has(key) || backupLabels.has(key)) continue;
      backupLabels.set(key, id);
      return label;
    }
  }

  const renamings = new Map<string, Renaming>();
  for (const sample of backup.samples.values()) {
    if ((deviceLabels.get(getLabelKey(sample)) ?? sample.id) !== sample.id) {
      const newLabel = device.samples.get(sample.id)?.sampleId ?? reserveLabel(sample);
      renamings.set(sample.id, { oldLabel: sample.sampleId, newLabel });
    }
    yield;
  }
  return renamings;
}

export function applyRenaming(sample: Sample, renamings: RestorePlan['renamings']): Sample {
  return { ...sample, sampleId: renamings.get(sample.id)?.newLabel ?? sample.sampleId };
}

function* findConflicts(
  backup: RecordIndex,
  device: RecordIndex,
  renamings: RestorePlan['renamings'],
): Incremental<Conflict[]> {
  const conflicts: Conflict[] = [];
  for (const [id, project] of backup.projects) {
    const stored = device.projects.get(id);
    if (!stored) continue;
    const conflict = { id, name: stored.name, isLocked: false };
    if (!haveEqualContent(project, stored)) {
      const newerSide = findNewerSide(project.updatedAt, stored.updatedAt);
      conflicts.push({ ...conflict, type: 'project', newerSide });
    }
    const backupDating = backup.siteDatingTimestamps.get(id);
    const deviceDating = device.siteDatingTimestamps.get(id);
    if (backupDating && deviceDating && backupDating !== deviceDating) {
      const newerSide = findNewerSide(backupDating, deviceDating);
      conflicts.push({ ...conflict, type: 'siteDating', newerSide });
    }
    yield;
  }
  for (const [id, master] of backup.ownMasters) {
    const stored = device.ownMasters.get(id);
    if (stored && !haveEqualContent(master, stored)) {
      const newerSide = findNewerSide(master.version, stored.version);
      conflicts.push({ type: 'ownMaster', id, name: stored.name, newerSide, isLocked: false });
    }
    yield;
  }
  for (const [id, sample] of backup.samples) {
    const stored = device.samples.get(id);
    if (stored && !haveEqualContent(applyRenaming(sample, renamings), stored)) {
      conflicts.push({
        type: 'sample',
        id,
        name: stored.sampleId,
        projectName: device.projects.get(stored.projectId)?.name,
        newerSide: findNewerSide(sample.updatedAt, stored.updatedAt),
        isLocked: stored.status === 'finalized',
      });
    }
    yield;
  }
  return conflicts;
}

/** Records are matched by their UUIDs. A restore deletes none. */
export function* planRestore(backup: RecordIndex, device: RecordIndex): Incremental<RestorePlan> {
  const renamings = yield* planRenamings(backup, device);
  return {
    addedCounts: {
      project: yield* countAddedKeys(backup.projects.keys(), device.projects),
      sample: yield* countAddedKeys(backup.samples.keys(), device.samples),
      run: yield* countAddedKeys(backup.nextRanks.keys(), device.nextRanks),
      analysis: yield* countAddedKeys(backup.analysisIds, device.analysisIds),
      siteDating: yield* countAddedKeys(
        backup.siteDatingTimestamps.keys(),
        device.siteDatingTimestamps,
      ),
      ownMaster: yield* countAddedKeys(backup.ownMasters.keys(), device.ownMasters),
    },
    conflicts: yield* findConflicts(backup, device, renamings),
    renamings,
  };
}

export function listReplacedConflicts(plan: RestorePlan, replacesConflicts: boolean): Conflict[] {
  return replacesConflicts ? plan.conflicts.filter(({ isLocked }) => !isLocked) : [];
}
