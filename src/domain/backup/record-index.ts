import type { Analysis } from '../analyses/analysis';
import type { Master } from '../masters/master';
import type { Project } from '../projects/project';
import type { Sample } from '../samples/sample';

/**
 * What a restore compares, of a backup or of the device. The runs, analyses and site datings are
 * too large to keep in memory, and are known by their keys.
 */
export type RecordIndex = {
  projects: Map<string, Project>;
  samples: Map<string, Sample>;
  ownMasters: Map<string, Master>;
  /** SiteDating.createdAt by project ID. */
  siteDatingTimestamps: Map<string, string>;
  /** The first unused Analysis.rank of each run, by run ID. */
  nextRanks: Map<string, number>;
  analysisIds: Set<string>;
};

export function createRecordIndex(): RecordIndex {
  return {
    projects: new Map(),
    samples: new Map(),
    ownMasters: new Map(),
    siteDatingTimestamps: new Map(),
    nextRanks: new Map(),
    analysisIds: new Set(),
  };
}

export function indexAnalysis(
  index: RecordIndex,
  { id, runId, rank }: Pick<Analysis, 'id' | 'runId' | 'rank'>,
): void {
  index.analysisIds.add(id);
  index.nextRanks.set(runId, Math.max(index.nextRanks.get(runId) ?? 0, rank + 1));
}

/** Equal for two samples exactly when they cannot coexist. */
export function getLabelKey({
  projectId,
  sampleId,
}: Pick<Sample, 'projectId' | 'sampleId'>): string {
  return `${projectId}\n${sampleId}`;
}
