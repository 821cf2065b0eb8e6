import type { AnalysisRun } from '@/domain/analyses/analysis';
import type { Master } from '@/domain/masters/master';
import { RuleError } from '@/domain/rule-error';
import type { GenusDating, SampleProposal, SiteGroup } from '@/domain/site-dating/types';
import { findOutdatedReason, type SiteRecords } from '@/domain/site-review/outdated-reason';
import {
  findAcceptableMatchIndex,
  getProposalState,
  isAcceptable,
  listProposals,
} from '@/domain/site-review/proposals';
import { canSaveAsMaster } from '@/domain/site-review/review';
import { excludeContainingMasters, type SiteDating } from '@/domain/site-review/site-dating';

import { acceptDate, insertRun, listRunAnalyses } from './analysis-repository';
import type { Database, QueryContext } from './database';
import { createOwnMaster } from './own-master-repository';
import { requireSample } from './sample-rows';
import { loadSiteRecords, requireProject } from './site-dating-repository';

async function requireCurrentRecords(
  transaction: QueryContext,
  dating: SiteDating,
): Promise<SiteRecords> {
  const project = await requireProject(transaction, dating.projectId);
  const records = await loadSiteRecords(transaction, project, dating);
  const reason = findOutdatedReason(dating, records);
  if (reason) throw new RuleError('siteDatingOutdated', `reason is ${reason}`);
  return records;
}

function getSearch(
  dating: SiteDating,
  { groups, searchedMasterIds }: GenusDating,
  proposal: SampleProposal,
): Pick<AnalysisRun, 'method' | 'searchedMasterIds'> {
  const group = groups.find(({ members }) =>
    members.some(({ sampleId }) => sampleId === proposal.sampleId),
  );
  return {
    method: group ? 'siteChronology' : 'singleSample',
    searchedMasterIds: excludeContainingMasters(
      dating,
      searchedMasterIds,
      group?.members ?? [proposal],
    ),
  };
}

async function acceptProposal(
  transaction: QueryContext,
  dating: SiteDating,
  genus: GenusDating,
  proposal: SampleProposal,
): Promise<void> {
  const { sampleId, estimate, matches } = proposal;
  const sample = await requireSample(transaction, sampleId);
  const state = getProposalState(proposal, sample);
  if (!isAcceptable(state) || estimate.endYear === null) {
    throw new RuleError('siteDatingOutdated', `state of sample ${sampleId} is ${state}`);
  }
  const newRun = {
    ...getSearch(dating, genus, proposal),
    sampleId,
    estimate,
    widthsUm: sample.widthsUm,
    libraryVersion: dating.libraryVersion,
  };
  const run = await insertRun(transaction, newRun, matches);
  const analysis = (await listRunAnalyses(transaction, run.id))[
    findAcceptableMatchIndex(proposal)
  ]!;
  await acceptDate(transaction, analysis.id, estimate.endYear);
}

/** Gives each sample its own run and its proposed year, or changes nothing. */
export function acceptSiteDates(
  database: Database,
  dating: SiteDating,
  sampleIds: readonly string[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await requireCurrentRecords(transaction, dating);
    for (const genus of dating.result.genera) {
      const proposals = listProposals(genus).filter(({ sampleId }) => sampleIds.includes(sampleId));
      for (const proposal of proposals) await acceptProposal(transaction, dating, genus, proposal);
    }
  });
}

/** The master records its members, so that none of them is ever scored against it. */
export function saveGroupAsMaster(
  database: Database,
  dating: SiteDating,
  group: SiteGroup,
  fields: Pick<Master, 'name' | 'species' | 'sourceText'>,
): Promise<Master> {
  return database.runTransaction(async (transaction) => {
    if (!canSaveAsMaster(group)) {
      throw new RangeError('group must have an undisputed reliable date');
    }
    const { region, lat, lon } = (await requireCurrentRecords(transaction, dating)).project;
    const { firstYear, indices, sampleDepth, treeCount } = group.chronology;
    return createOwnMaster(transaction, {
      ...fields,
      region,
      lat,
      lon,
      firstYear,
      indices,
      sampleDepth,
      treeCount,
      memberSampleIds: group.members.map((member) => member.sampleId),
    });
  });
}
