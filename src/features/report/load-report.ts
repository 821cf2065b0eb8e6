import { findAnalysis, findRun, listRunAnalyses } from '@/db/analysis-repository';
import type { Database } from '@/db/database';
import { loadMasters } from '@/db/master-repository';
import { findProject } from '@/db/project-repository';
import { findSiteDating, loadSiteRecords } from '@/db/site-dating-repository';
import type { Analysis } from '@/domain/analyses/analysis';
import type { Candidate } from '@/domain/crossdating/types';
import { getProjectSapwoodModel } from '@/domain/felling/select-sapwood-model';
import { runInTimeSlices } from '@/domain/incremental';
import { getGenusKey, resolveGenus } from '@/domain/masters/species';
import { listChangedSampleIds, type SiteRecords } from '@/domain/site-review/outdated-reason';
import { buildSiteReview, type ReviewedGroup } from '@/domain/site-review/review';
import type { SiteDating } from '@/domain/site-review/site-dating';
import { combineTimbers, type DatedTimber, listDatedTimbers } from '@/domain/site-review/timber';

import type { CitedMatch, Report, ReportedChronology, ReportedDate, TimberSet } from './report';

const CHRONOLOGY_MATCH_COUNT = 6;
const SINGLE_SAMPLE_MATCH_COUNT = 3;

function citeMatch({ masterName, masterSourceText }: Analysis, candidate: Candidate): CitedMatch {
  return { masterName, sourceText: masterSourceText, candidate };
}

/** The other masters of the run that have the accepted year in their table. */
async function loadOtherMatches(
  database: Database,
  accepted: Analysis,
  endYear: number,
): Promise<CitedMatch[]> {
  return (await listRunAnalyses(database, accepted.runId))
    .filter(({ id }) => id !== accepted.id)
    .flatMap((analysis) =>
      analysis.candidates
        .filter((candidate) => candidate.endYear === endYear)
        .map((candidate) => citeMatch(analysis, candidate)),
    )
    .slice(0, SINGLE_SAMPLE_MATCH_COUNT - 1);
}

async function loadDate(database: Database, timber: DatedTimber): Promise<ReportedDate> {
  const { id, acceptedAnalysisId } = timber.sample;
  const analysis = await findAnalysis(database, acceptedAnalysisId ?? '');
  const run = analysis && (await findRun(database, analysis.runId));
  if (!run || !analysis.acceptance) throw new Error(`dated sample ${id} has no accepted analysis`);
  const { acceptance } = analysis;
  const { method, libraryVersion } = run;
  // The evidence for a group's member is the table of its chronology.
  const otherMatches =
    method === 'singleSample' ? await loadOtherMatches(database, analysis, timber.endYear) : [];
  const matches = [citeMatch(analysis, acceptance.candidate), ...otherMatches];
  return { timber, acceptance, method, libraryVersion, matches };
}

/** The groups of the latest site dating whose own members are unchanged. */
async function listCurrentGroups(
  dating: SiteDating,
  records: SiteRecords,
): Promise<ReviewedGroup[]> {
  const changedIds = listChangedSampleIds(dating, records.samples);
  const { genera } = await runInTimeSlices(buildSiteReview(dating, records));
  return genera
    .flatMap((genus) => genus.groups)
    .filter(({ group }) => !group.members.some(({ sampleId }) => changedIds.includes(sampleId)));
}

/** A group's year is reported only once the user has accepted it for a member. */
function isGroupAccepted({ members }: ReviewedGroup): boolean {
  return members.some(({ state, conflict }) => state === 'dated' && conflict === null);
}

async function loadChronology(
  database: Database,
  group: ReviewedGroup,
): Promise<ReportedChronology> {
  const matches = group.matches.slice(0, CHRONOLOGY_MATCH_COUNT);
  const masters = await loadMasters(
    database,
    matches.map(({ masterId }) => masterId),
  );
  const { endYear } = matches[0]!.candidate;
  return {
    genus: group.genus,
    startYear: endYear - group.group.chronology.indices.length + 1,
    endYear,
    isReliable: group.group.estimate.confidence === 'high',
    memberLabels: group.members.map(({ sample }) => sample.sampleId),
    conflicts: group.members.flatMap(({ sample, conflict }) =>
      conflict ? { ...conflict, label: sample.sampleId } : [],
    ),
    matches: matches.map(({ masterId, masterName, candidate }) => ({
      masterName,
      candidate,
      sourceText: masters.find(({ id }) => id === masterId)?.sourceText ?? '',
    })),
  };
}

function listDatedSets(dates: ReportedDate[]): TimberSet[] {
  const setsByGenus = new Map<string, TimberSet>();
  for (const { timber, acceptance } of dates) {
    const { species } = timber.sample;
    const genusKey = getGenusKey(species);
    const set = setsByGenus.get(genusKey) ?? {
      genus: resolveGenus(species) ?? species,
      floatingGroupNumber: null,
      timbers: [],
    };
    set.timbers.push({ ...timber, isUserJudgement: acceptance.isUserJudgement });
    setsByGenus.set(genusKey, set);
  }
  return [...setsByGenus.values()];
}

function toFloatingSet({ genus, number, members }: ReviewedGroup): TimberSet {
  const timbers = members.map(({ timber, sample }) => ({
    ...timber,
    sample,
    isUserJudgement: false,
  }));
  return { genus, floatingGroupNumber: number, timbers };
}

/** `combinedSampleIds` are the timbers that the user combined into one felling date. */
export async function loadReport(
  database: Database,
  projectId: string,
  combinedSampleIds: readonly string[],
): Promise<Report | null> {
  const project = await findProject(database, projectId);
  if (!project) return null;
  const dating = await findSiteDating(database, projectId);
  const records = await loadSiteRecords(database, project, dating);
  const groups = dating ? await listCurrentGroups(dating, records) : [];
  const model = getProjectSapwoodModel(project);
  const timbers = await runInTimeSlices(listDatedTimbers(records.samples, model));

  const dates: ReportedDate[] = [];
  for (const timber of timbers) dates.push(await loadDate(database, timber));
  const datesBySampleId = new Map(dates.map((date) => [date.timber.sample.id, date]));
  const chronologies: ReportedChronology[] = [];
  for (const group of groups.filter(isGroupAccepted)) {
    if (group.matches.length > 0) chronologies.push(await loadChronology(database, group));
  }
  const floatingGroups = groups.filter(
    (group) => group.group.basis === 'floating' && !isGroupAccepted(group),
  );

  return {
    project,
    model,
    dates,
    chronologies,
    samples: records.samples.map((sample) => ({
      sample,
      date: datesBySampleId.get(sample.id) ?? null,
    })),
    timberSets: [...listDatedSets(dates), ...floatingGroups.map(toFloatingSet)],
    combination: combineTimbers(
      timbers.filter(({ sample }) => combinedSampleIds.includes(sample.id)),
      model,
    ),
  };
}
