import { acceptDate } from '@/db/analysis-repository';
import type { Database } from '@/db/database';
import { listMasterSummaries, loadMasters } from '@/db/master-repository';
import { listProjectSamples } from '@/db/sample-repository';
import { requireSample } from '@/db/sample-rows';
import {
  listOwnMasterMembers,
  listSiteSamples,
  requireProject,
  saveSiteDating,
} from '@/db/site-dating-repository';
import type { ProjectFields } from '@/domain/projects/project';
import type { NewSample } from '@/domain/samples/sample';
import { createSiteDatingRequest } from '@/domain/site-dating/create-request';
import { getCitedMasterVersions } from '@/domain/site-review/site-dating';

import { createInProcessRunner } from './fake-services';
import { buildMaster, buildMatchingWidths } from './records';
import { seedMasters, seedProject, seedRun, seedSample } from './seed';

/** The signal of a region that the library does not cover. */
const UNKNOWN_MASTER = buildMaster({ seed: 5 });

export function buildTimber(
  sampleId: string,
  startYear: number,
  endYear: number,
  master = buildMaster(),
): Partial<NewSample> {
  return { sampleId, widthsUm: buildMatchingWidths(master, startYear, endYear, 3 * endYear) };
}

/** Three timbers that match buildMaster() and each other. */
export const SITE_TIMBERS = [
  buildTimber('A', 1450, 1560),
  buildTimber('B', 1470, 1575),
  buildTimber('C', 1480, 1589),
];

/** Two timbers that match each other and no master. */
export const FLOATING_TIMBERS = [
  buildTimber('F1', 1500, 1599, UNKNOWN_MASTER),
  buildTimber('F2', 1520, 1619, UNKNOWN_MASTER),
];

/** Returns the project's ID and the ID of each sample by its label. */
export async function seedSite(
  database: Database,
  timbers = SITE_TIMBERS,
  projectFields: Partial<ProjectFields> = {},
) {
  await seedMasters(database);
  const { id: projectId } = await seedProject(database, projectFields);
  const ids: Record<string, string> = {};
  for (const timber of timbers) {
    ids[timber.sampleId!] = (await seedSample(database, { ...timber, projectId })).id;
  }
  return { projectId, ids };
}

/** Runs the real engine on the project and saves the result. */
export async function seedSiteDating(database: Database, projectId: string) {
  const masters = await listMasterSummaries(database);
  const request = createSiteDatingRequest({
    project: await requireProject(database, projectId),
    samples: await listSiteSamples(database, projectId),
    masters,
    ownMasters: await listOwnMasterMembers(database),
    excludedSampleIds: [],
    currentYear: 2027,
  });
  const result = (await createInProcessRunner().dateSite(
    request,
    { masters, loadMasters: (ids) => loadMasters(database, ids) },
    { onProgress: () => {}, signal: new AbortController().signal },
  ))!;
  const masterVersions = getCitedMasterVersions(result, masters);
  const createdAt = '2027-01-10T12:00:00.000Z';
  const dating = { projectId, createdAt, libraryVersion: 7, masterVersions, request, result };
  await saveSiteDating(database, dating);
  return dating;
}

export async function listEndYears(database: Database, projectId: string) {
  return (await listProjectSamples(database, projectId)).map((sample) => sample.datedEndYear);
}

/** Dates a sample to any year, as a user may on their own judgement. */
export async function seedAcceptedYear(database: Database, id: string, endYear: number) {
  const { analyses } = await seedRun(database, await requireSample(database, id));
  await database.runTransaction((transaction) => acceptDate(transaction, analyses[0]!.id, endYear));
}
