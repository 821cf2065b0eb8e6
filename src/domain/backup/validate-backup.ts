import type { Analysis, AnalysisRun } from '../analyses/analysis';
import type { Incremental } from '../incremental';
import type { Sample } from '../samples/sample';
import { areWidthsEqual, assertValidRings } from '../samples/sample-rules';
import { computeDatedSpan } from '../years';
import { BackupError } from './backup-error';
import { type BackupHeader, openBackup } from './backup-file';
import { createRecordIndex, getLabelKey, indexAnalysis, type RecordIndex } from './record-index';
import type { BackupEntry } from './record-schemas';

export type ValidBackup = { bytes: Uint8Array; header: BackupHeader; index: RecordIndex };

type Validation = {
  index: RecordIndex;
  runs: Map<string, Pick<AnalysisRun, 'sampleId' | 'outdated'>>;
  uniqueKeys: Set<string>;
  /** Dated samples whose accepted analysis has not been read yet. */
  unsupportedSampleIds: Set<string>;
};

function assertConsistent(condition: unknown, detail: string): asserts condition {
  if (!condition) throw new BackupError('inconsistent', detail);
}

function assertUnique({ uniqueKeys }: Validation, key: string): void {
  assertConsistent(!uniqueKeys.has(key), `${key} occurs twice`);
  uniqueKeys.add(key);
}

function hasValidRings(sample: Sample): boolean {
  try {
    assertValidRings(sample);
    return sample.ringCount === sample.widthsUm.length;
  } catch {
    return false;
  }
}

function hasValidDate(sample: Sample): boolean {
  const { status, datedStartYear, datedEndYear, acceptedAnalysisId, ringCount } = sample;
  if (status === 'draft' || status === 'analyzed') {
    return datedStartYear === null && datedEndYear === null && acceptedAnalysisId === null;
  }
  return (
    acceptedAnalysisId !== null &&
    datedEndYear !== null &&
    datedStartYear === computeDatedSpan(datedEndYear, ringCount).startYear
  );
}

function addSample(validation: Validation, sample: Sample): void {
  const { index, unsupportedSampleIds } = validation;
  assertConsistent(index.projects.has(sample.projectId), `sample ${sample.id} has no project`);
  assertConsistent(hasValidRings(sample), `sample ${sample.id} has invalid rings`);
  assertConsistent(hasValidDate(sample), `the date of sample ${sample.id} contradicts its status`);
  assertUnique(validation, `label ${getLabelKey(sample)}`);
  index.samples.set(sample.id, sample);
  if (sample.acceptedAnalysisId !== null) unsupportedSampleIds.add(sample.id);
}

function addRun({ index, runs }: Validation, run: AnalysisRun): void {
  const { id, sampleId, outdated } = run;
  const sample = index.samples.get(sampleId);
  assertConsistent(sample, `run ${id} has no sample`);
  assertConsistent(
    outdated || areWidthsEqual(run.widthsUm, sample.widthsUm),
    `widthsUm of run ${id} differs from its sample`,
  );
  runs.set(id, { sampleId, outdated });
  index.nextRanks.set(id, 0);
}

function addAnalysis(validation: Validation, analysis: Analysis): void {
  const { index, runs, unsupportedSampleIds } = validation;
  const run = runs.get(analysis.runId);
  assertConsistent(run?.sampleId === analysis.sampleId, `analysis ${analysis.id} has no run`);
  assertUnique(validation, `rank ${analysis.rank} of run ${analysis.runId}`);
  indexAnalysis(index, analysis);

  const sample = index.samples.get(run.sampleId)!;
  const supportsDate = analysis.acceptance?.candidate.endYear === sample.datedEndYear;
  if (sample.acceptedAnalysisId === analysis.id && supportsDate && !run.outdated) {
    unsupportedSampleIds.delete(sample.id);
  }
}

function addEntry(validation: Validation, { type, record }: BackupEntry): void {
  const { index } = validation;
  assertUnique(validation, `${type} ${type === 'siteDating' ? record.projectId : record.id}`);
  switch (type) {
    case 'project':
      return void index.projects.set(record.id, record);
    case 'sample':
      return addSample(validation, record);
    case 'run':
      return addRun(validation, record);
    case 'analysis':
      return addAnalysis(validation, record);
    case 'siteDating':
      assertConsistent(
        index.projects.has(record.projectId),
        `no project has id ${record.projectId}`,
      );
      return void index.siteDatingTimestamps.set(record.projectId, record.createdAt);
    case 'ownMaster':
      return void index.ownMasters.set(record.id, record);
  }
}

/** Reads the whole file and throws a BackupError unless all of it can be restored. */
export function* validateBackup(
  bytes: Uint8Array,
  onProgress: (fraction: number) => void,
): Incremental<ValidBackup> {
  const { header, entries } = yield* openBackup(bytes, onProgress);
  const validation: Validation = {
    index: createRecordIndex(),
    runs: new Map(),
    uniqueKeys: new Set(),
    unsupportedSampleIds: new Set(),
  };
  for (const entry of entries) {
    if (entry) addEntry(validation, entry);
    yield;
  }

  const [sampleId] = validation.unsupportedSampleIds;
  assertConsistent(sampleId === undefined, `no analysis supports the date of sample ${sampleId}`);
  return { bytes, header, index: validation.index };
}
