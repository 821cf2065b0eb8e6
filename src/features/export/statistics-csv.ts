import { unparse } from 'papaparse';

import { commonStrings } from '@/core/i18n/common';
import { exportStrings } from '@/core/i18n/export';
import { formatFellingDate, formatSapwoodModel } from '@/core/i18n/felling';
import { getPairCount } from '@/domain/crossdating/baillie-pilcher';
import { getMatchFlag, isAmbiguous } from '@/domain/crossdating/flags';
import {
  type ExportContent,
  type ExportRecord,
  findAcceptedAnalysis,
  getResultRow,
  listStatisticsRows,
  type StatisticsRow,
} from '@/domain/export/export-record';
import { estimateFellingDate } from '@/domain/felling/estimate-felling-date';
import type { SapwoodModel } from '@/domain/felling/sapwood-models';
import { getProjectSapwoodModel } from '@/domain/felling/select-sapwood-model';
import { FORMULA_PATTERN } from '@/domain/formats/readers/table/column-names';
import type { Incremental } from '@/domain/incremental';
import { resolveGenus } from '@/domain/masters/species';
import { formatYearSpan } from '@/domain/years';

const strings = exportStrings.cells;

/** Column name to value. Numbers stay numbers, so a negative one is not escaped as a formula. */
type Cells = Record<string, string | number | null | undefined>;

/** Without it, Excel reads UTF-8 in the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';

function formatBoolean(value: boolean): string {
  return value ? strings.yes : strings.no;
}

function getDateCells(record: ExportRecord, model: SapwoodModel | null): Cells {
  const { sample, run } = record;
  const { datedStartYear, datedEndYear } = sample;
  const isDated = datedStartYear !== null && datedEndYear !== null;
  const acceptance = findAcceptedAnalysis(record)?.acceptance;
  const usesModel = isDated && !sample.barkEdge && resolveGenus(sample.species) === 'Quercus';
  return {
    sample_id: sample.sampleId,
    date_estimate: run
      ? commonStrings.confidences[run.estimate.confidence]
      : exportStrings.notAnalyzed,
    estimated_end_year: run?.estimate.endYear,
    suspected_ring_error: run?.estimate.ringError && strings.ringError(run.estimate.ringError),
    status: sample.status,
    accepted_span: isDated ? formatYearSpan(datedStartYear, datedEndYear) : null,
    accepted_start_year: datedStartYear,
    accepted_end_year: datedEndYear,
    user_judgement: acceptance && formatBoolean(acceptance.isUserJudgement),
    felling_date: isDated
      ? formatFellingDate(estimateFellingDate({ ...sample, datedEndYear }, model))
      : null,
    sapwood_model: usesModel && model ? formatSapwoodModel(model) : null,
    method: run && strings.methods[run.method],
  };
}

function getMatchCells({ kind, analysis, candidate }: StatisticsRow): Cells {
  return {
    row_type: kind,
    end_year: candidate?.endYear,
    t_baillie_pilcher: candidate?.t,
    r: candidate?.r,
    sign_agreement_percent: candidate?.glk,
    overlap_years: candidate?.overlap,
    pair_count: candidate && getPairCount(candidate.overlap),
    flag: candidate && getMatchFlag(candidate),
    master_ambiguous: analysis && formatBoolean(isAmbiguous(analysis.candidates)),
    master_name: analysis?.masterName,
    master_id: analysis?.masterId,
    master_version: analysis?.masterVersion,
    master_citation: analysis?.masterSourceText,
  };
}

function getSampleCells({ sample, run }: ExportRecord, projectName: string): Cells {
  return {
    project: projectName,
    site: sample.siteName,
    species: sample.species,
    ring_count: sample.ringCount,
    pith: formatBoolean(sample.pith),
    sapwood_rings: sample.sapwoodRingCount,
    bark_edge: formatBoolean(sample.barkEdge),
    masters_searched: run?.searchedMasterIds.length,
    library_version: run?.libraryVersion,
    analyzed_at: run?.createdAt,
    series_years: sample.datedEndYear === null ? strings.relativeYears : strings.calendarYears,
    year_convention: strings.yearConvention,
  };
}

function formatLine(values: Cells[string][]): string {
  return `${unparse([values], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/**
 * A project gets one row for each sample; a single sample also gets its candidate tables.
 * `tucsonIds` is aligned with the records, or empty when no Tucson file can be written.
 */
export function* writeStatisticsCsv(
  { scope, project, records }: ExportContent,
  tucsonIds: readonly string[],
): Incremental<string> {
  const model = getProjectSapwoodModel(project);
  let text = '';
  for (const [index, record] of records.entries()) {
    const dateCells = getDateCells(record, model);
    const sampleCells = { tucson_id: tucsonIds[index], ...getSampleCells(record, project.name) };
    for (const row of scope === 'sample' ? listStatisticsRows(record) : [getResultRow(record)]) {
      const cells = { ...dateCells, ...getMatchCells(row), ...sampleCells };
      if (text === '') text = BYTE_ORDER_MARK + formatLine(Object.keys(cells));
      text += formatLine(Object.values(cells));
      yield;
    }
  }
  return text;
}
