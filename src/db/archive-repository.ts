import { and, asc, count, desc, eq, gte, inArray, lt, or, type SQL, sql } from 'drizzle-orm';

import type { Analysis, AnalysisRun } from '@/domain/analyses/analysis';
import type { Sample, SampleStatus } from '@/domain/samples/sample';
import { normalizeSearchText } from '@/domain/search-text';

import { isRunSupportChanged } from './analysis-repository';
import type { QueryContext } from './database';
import { analyses, analysisRuns } from './schema/analyses';
import { masters } from './schema/masters';
import { projects } from './schema/projects';
import { samples } from './schema/samples';

export type ArchiveFilters = {
  sampleIdPrefix: string;
  speciesKey: string | null;
  siteKey: string | null;
  status: SampleStatus | null;
  activeProjectsOnly: boolean;
};

export const NO_FILTERS: ArchiveFilters = {
  sampleIdPrefix: '',
  speciesKey: null,
  siteKey: null,
  status: null,
  activeProjectsOnly: false,
};

export type ArchiveOrder = 'newest' | 'oldest';

export type ArchiveEntry = {
  run: Pick<AnalysisRun, 'id' | 'createdAt' | 'estimate' | 'outdated' | 'widthsUm'>;
  sample: Pick<Sample, 'sampleId' | 'species' | 'siteName' | 'status' | 'pith' | 'barkEdge'>;
  /** The analysis that dates the sample if this run has it, otherwise the best supporting one. */
  lead:
    | (Pick<Analysis, 'masterName' | 'candidates' | 'acceptance'> & { isMasterRetired: boolean })
    | null;
  /** True when the estimate no longer holds. An accepted date keeps its own evidence. */
  isMasterChanged: boolean;
};

export const ARCHIVE_PAGE_SIZE = 30;

/** Sorts after every other character, so a prefix search is a range scan of an index. */
const LAST_CODE_POINT = '\u{10FFFF}';

function buildCondition({ orm }: QueryContext, filters: ArchiveFilters): SQL | undefined {
  const { speciesKey, siteKey, status, activeProjectsOnly } = filters;
  const prefix = normalizeSearchText(filters.sampleIdPrefix);
  const activeProjectIds = orm
    .select({ id: projects.id })
    .from(projects)
    .where(eq(projects.archived, false));
  const sampleCondition = and(
    prefix ? gte(samples.sampleIdKey, prefix) : undefined,
    prefix ? lt(samples.sampleIdKey, prefix + LAST_CODE_POINT) : undefined,
    speciesKey === null ? undefined : eq(samples.speciesKey, speciesKey),
    siteKey === null ? undefined : eq(samples.siteKey, siteKey),
    status === null ? undefined : eq(samples.status, status),
    activeProjectsOnly ? inArray(samples.projectId, activeProjectIds) : undefined,
  );
  return (
    sampleCondition &&
    inArray(
      analysisRuns.sampleId,
      orm.select({ id: samples.id }).from(samples).where(sampleCondition),
    )
  );
}

export async function countArchiveEntries(
  context: QueryContext,
  filters: ArchiveFilters | null,
): Promise<number> {
  const row = await context.orm
    .select({ runCount: count() })
    .from(analysisRuns)
    .where(filters ? buildCondition(context, filters) : undefined)
    .get();
  return row?.runCount ?? 0;
}

function listLeadAnalyses({ orm }: QueryContext, runIds: string[]) {
  const isAccepted = eq(analyses.id, samples.acceptedAnalysisId);
  return orm
    .select({
      runId: analyses.runId,
      masterName: analyses.masterName,
      candidates: analyses.candidates,
      acceptance: analyses.acceptance,
      isAccepted: sql`coalesce(${isAccepted}, 0)`.mapWith(Boolean),
      isMasterRetired: sql`coalesce(${masters.retired}, 1)`.mapWith(Boolean),
    })
    .from(analyses)
    .innerJoin(samples, eq(samples.id, analyses.sampleId))
    .leftJoin(masters, eq(masters.id, analyses.masterId))
    .where(and(inArray(analyses.runId, runIds), or(eq(analyses.rank, 0), isAccepted)))
    .orderBy(desc(analyses.rank));
}

/** One entry a run. */
export async function listArchivePage(
  context: QueryContext,
  filters: ArchiveFilters,
  order: ArchiveOrder,
  pageIndex: number,
): Promise<ArchiveEntry[]> {
  const direction = order === 'newest' ? desc : asc;
  const ordering = [direction(analysisRuns.createdAt), direction(analysisRuns.sampleId)];
  // Sorting row IDs first keeps the JSON columns of all other runs unread.
  const rowId = sql`${analysisRuns}.rowid`;
  const pageRowIds = context.orm
    .select({ rowId })
    .from(analysisRuns)
    .where(buildCondition(context, filters))
    .orderBy(...ordering)
    .limit(ARCHIVE_PAGE_SIZE)
    .offset(pageIndex * ARCHIVE_PAGE_SIZE);

  const { id, createdAt, estimate, outdated, widthsUm } = analysisRuns;
  const { sampleId, species, siteName, status, pith, barkEdge } = samples;
  const rows = await context.orm
    .select({
      run: { id, createdAt, estimate, outdated, widthsUm },
      sample: { sampleId, species, siteName, status, pith, barkEdge },
    })
    .from(analysisRuns)
    .innerJoin(samples, eq(samples.id, analysisRuns.sampleId))
    .where(inArray(rowId, pageRowIds))
    .orderBy(...ordering);

  const leadAnalyses = await listLeadAnalyses(
    context,
    rows.map(({ run }) => run.id),
  );
  const entries: ArchiveEntry[] = [];
  for (const row of rows) {
    const lead = leadAnalyses.find(({ runId }) => runId === row.run.id);
    // A replaced date leaves its acceptance on the earlier analysis.
    const acceptance = lead?.isAccepted ? lead.acceptance : null;
    entries.push({
      ...row,
      lead: lead ? { ...lead, acceptance } : null,
      isMasterChanged: !acceptance && (await isRunSupportChanged(context, row.run)),
    });
  }
  return entries;
}

type FilterValue = { key: string; name: string };
export type ArchiveFilterValues = { species: FilterValue[]; sites: FilterValue[] };

export async function listArchiveFilterValues({ orm }: QueryContext): Promise<ArchiveFilterValues> {
  // SQLite takes a bare column from any one row of its group.
  const species = await orm
    .select({ key: samples.speciesKey, name: samples.species })
    .from(samples)
    .groupBy(samples.speciesKey);
  const sites = await orm
    .select({ key: samples.siteKey, name: samples.siteName })
    .from(samples)
    .groupBy(samples.siteKey);
  const hasKey = ({ key }: FilterValue): boolean => key !== '';
  return { species: species.filter(hasKey), sites: sites.filter(hasKey) };
}
