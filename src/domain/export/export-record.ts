import type { Analysis, AnalysisRun } from '../analyses/analysis';
import type { Candidate } from '../crossdating/types';
import type { ExportSeries } from '../formats/writers/types';
import type { Project } from '../projects/project';
import type { Sample } from '../samples/sample';

/** A sample with the run behind its date, or its latest current run if it is undated. */
export type ExportRecord = { sample: Sample; run: AnalysisRun | null; analyses: Analysis[] };

export type ExportContent = {
  scope: 'sample' | 'project';
  project: Project;
  records: ExportRecord[];
};

/** One position of the sample on one master. */
type Placement = { analysis: Analysis; candidate: Candidate };

export type StatisticsRow =
  | ({ kind: 'accepted' | 'estimate' | 'candidate' } & Placement)
  | { kind: 'undated'; analysis: null; candidate: null };

export function toExportSeries({ sample }: ExportRecord): ExportSeries {
  const { sampleId, widthsUm, datedStartYear, species, pith, barkEdge, sapwoodRingCount } = sample;
  return {
    id: sampleId,
    widthsUm,
    firstYear: datedStartYear,
    species,
    pith,
    barkEdge,
    sapwoodRingCount,
  };
}

export function findAcceptedAnalysis({ sample, analyses }: ExportRecord): Analysis | null {
  return analyses.find(({ id }) => id === sample.acceptedAnalysisId) ?? null;
}

function listPlacements(analyses: readonly Analysis[]): Placement[] {
  return analyses.flatMap((analysis) =>
    analysis.candidates.map((candidate) => ({ analysis, candidate })),
  );
}

/** The accepted position, else the estimated one. The highest t alone never stands for a date. */
export function getResultRow(record: ExportRecord): StatisticsRow {
  const analysis = findAcceptedAnalysis(record);
  if (analysis?.acceptance) {
    return { kind: 'accepted', analysis, candidate: analysis.acceptance.candidate };
  }
  const placement = listPlacements(record.analyses).find(
    ({ candidate }) => candidate.endYear === record.run?.estimate.endYear,
  );
  return placement
    ? { kind: 'estimate', ...placement }
    : { kind: 'undated', analysis: null, candidate: null };
}

/** The result, followed by every other position in the candidate tables. */
export function listStatisticsRows(record: ExportRecord): StatisticsRow[] {
  const resultRow = getResultRow(record);
  const otherPlacements = listPlacements(record.analyses).filter(
    ({ analysis, candidate }) =>
      analysis !== resultRow.analysis || candidate.endYear !== resultRow.candidate.endYear,
  );
  return [
    resultRow,
    ...otherPlacements.map((placement) => ({ kind: 'candidate' as const, ...placement })),
  ];
}
