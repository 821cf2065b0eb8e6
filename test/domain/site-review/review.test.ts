import { saveGroupAsMaster } from '@/db/site-acceptance-repository';
import { loadSiteRecords, requireProject } from '@/db/site-dating-repository';
import { runToCompletion } from '@/domain/incremental';
import { buildSiteReview } from '@/domain/site-review/review';
import type { SiteDating } from '@/domain/site-review/site-dating';
import { createTestDatabase } from '@test/support/database';
import { seedSite, seedSiteDating } from '@test/support/seed-site';

async function createDatedSite() {
  const database = await createTestDatabase();
  const { projectId } = await seedSite(database);
  const dating = await seedSiteDating(database, projectId);

  async function reviewFirstGroup(reviewedDating: SiteDating) {
    const project = await requireProject(database, projectId);
    const records = await loadSiteRecords(database, project, reviewedDating);
    return runToCompletion(buildSiteReview(reviewedDating, records)).genera[0]!.groups[0]!;
  }

  return {
    database,
    projectId,
    dating,
    group: dating.result.genera[0]!.groups[0]!,
    reviewFirstGroup,
  };
}

test('the felling date of a member follows its proposed year, not its relative position', async () => {
  const { dating, group, reviewFirstGroup } = await createDatedSite();
  group.members[0]!.estimate.endYear = 1561;

  const { members } = await reviewFirstGroup(dating);

  expect(members[0]!.timber.fellingDate).toEqual({ kind: 'earliest', earliestYear: 1561 });
});

test('a master that contains the members does not count as searched for their group', async () => {
  const { database, projectId, dating, group, reviewFirstGroup } = await createDatedSite();
  await saveGroupAsMaster(database, dating, group, {
    name: 'Roof',
    species: 'Quercus',
    sourceText: '',
  });

  const { searchedMasterCount } = await reviewFirstGroup(await seedSiteDating(database, projectId));

  expect(searchedMasterCount).toBe(1);
});
