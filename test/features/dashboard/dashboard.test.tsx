import { screen } from 'expo-router/testing-library';

import { updateProject } from '@/db/project-repository';
import { finalizeSample } from '@/db/sample-repository';
import { createTestApp } from '@test/support/render-app';
import { seedDatedSample, seedProject, seedSample } from '@test/support/seed';

test('acceptance 1: a fresh install shows three zero counters and Create project', async () => {
  const app = await createTestApp();

  await app.open('/');

  for (const name of ['Projects: 0', 'Favorites: 0', 'Finalized: 0', 'Create project']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('does not count an archived project', async () => {
  const app = await createTestApp();
  await seedProject(app.database);
  await updateProject(app.database, (await seedProject(app.database)).id, { archived: true });

  await app.open('/');

  expect(screen.getByRole('button', { name: 'Projects: 1' })).toBeOnTheScreen();
});

test('counts finalized samples only', async () => {
  const app = await createTestApp();
  await seedDatedSample(app.database);
  await finalizeSample(app.database, (await seedDatedSample(app.database)).id);

  await app.open('/');

  expect(screen.getByRole('button', { name: 'Finalized: 1' })).toBeOnTheScreen();
});

test('lists the five most recently edited samples, newest first', async () => {
  const app = await createTestApp();
  jest.useFakeTimers();
  for (const sampleId of ['S-1', 'S-2', 'S-3', 'S-4', 'S-5', 'S-6']) {
    await seedSample(app.database, { sampleId });
    jest.advanceTimersByTime(1000);
  }

  await app.open('/');

  const sampleIds = screen.getAllByText(/^S-\d$/).map((element) => element.props.children);
  expect(sampleIds).toEqual(['S-6', 'S-5', 'S-4', 'S-3', 'S-2']);
});
