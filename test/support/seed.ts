import { acceptDate, insertRun, listRunAnalyses } from '@/db/analysis-repository';
import type { Database } from '@/db/database';
import { createProject } from '@/db/project-repository';
import { createSamples } from '@/db/sample-repository';
import { masters as mastersTable } from '@/db/schema/masters';
import { crossDateSample } from '@/domain/crossdating/cross-date-sample';
import { prepareMaster } from '@/domain/crossdating/prepare-master';
import type { Master } from '@/domain/masters/master';
import type { ProjectFields } from '@/domain/projects/project';
import type { NewSample, Sample } from '@/domain/samples/sample';

import { buildMaster, buildNewSample, buildProjectFields } from './records';

export async function seedMasters(database: Database, masters: Master[] = [buildMaster()]) {
  for (const master of masters) {
    await database.orm.insert(mastersTable).values(master).onConflictDoNothing();
  }
}

export function seedProject(database: Database, overrides: Partial<ProjectFields> = {}) {
  return createProject(database, buildProjectFields(overrides));
}

/** Creates a project too, unless `projectId` is given. */
export async function seedSample(
  database: Database,
  { projectId, ...overrides }: Partial<NewSample> & { projectId?: string } = {},
) {
  const [sample] = await createSamples(database, projectId ?? (await seedProject(database)).id, [
    buildNewSample(overrides),
  ]);
  return sample!;
}

/** Stores the masters, runs the real engine on the sample and saves the run. */
export async function seedRun(database: Database, sample: Sample, masters = [buildMaster()]) {
  await seedMasters(database, masters);
  const { widthsUm, species } = sample;
  const { estimate, matches } = crossDateSample(
    { widthsUm, species, location: null, currentYear: 2027 },
    masters.map(prepareMaster),
    { reportProgress: () => {}, isCancelled: () => false },
  )!;
  const newRun = {
    sampleId: sample.id,
    method: 'singleSample' as const,
    widthsUm,
    estimate,
    searchedMasterIds: masters.map(({ id }) => id),
    libraryVersion: 1,
  };
  const run = await database.runTransaction((transaction) =>
    insertRun(transaction, newRun, matches),
  );
  return { run, analyses: await listRunAnalyses(database, run.id) };
}

/** A sample whose best candidate has been accepted: 1450–1589 by default. */
export async function seedDatedSample(
  database: Database,
  overrides: Parameters<typeof seedSample>[1] = {},
  masters = [buildMaster()],
) {
  const sample = await seedSample(database, overrides);
  const { run, analyses } = await seedRun(database, sample, masters);
  const analysis = analyses[0]!;
  await database.runTransaction((transaction) =>
    acceptDate(transaction, analysis.id, analysis.bestEndYear!),
  );
  return { id: sample.id, projectId: sample.projectId, runId: run.id, analysisId: analysis.id };
}
