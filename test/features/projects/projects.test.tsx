import { fireEvent, screen } from 'expo-router/testing-library';

import { findProject, listProjects, updateProject } from '@/db/project-repository';
import { createSamples, finalizeSample } from '@/db/sample-repository';
import { findSample } from '@/db/sample-rows';
import { buildNewSample } from '@test/support/records';
import {
  createTestApp,
  enterText,
  flushUpdates,
  press,
  pressInDialog,
  selectOption,
} from '@test/support/render-app';
import { seedDatedSample, seedProject, seedSample } from '@test/support/seed';

let app: Awaited<ReturnType<typeof createTestApp>>;

beforeEach(async () => {
  app = await createTestApp();
});

describe('Projects list', () => {
  test('offers Create project when there is none', async () => {
    await app.open('/projects');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create project' })).toBeOnTheScreen();
  });

  test('shows the site, region and sample counts of a project', async () => {
    const { id, projectId } = await seedDatedSample(app.database);
    await finalizeSample(app.database, id);
    await seedSample(app.database, { projectId, sampleId: 'S-02' });

    await app.open('/projects');

    expect(screen.getByText('Gdańsk granary · Europe')).toBeOnTheScreen();
    expect(screen.getByText('2 samples · 1 finalized')).toBeOnTheScreen();
  });

  test('lists an archived project under Archived only', async () => {
    await seedProject(app.database, { name: 'Wharf piles' });
    await updateProject(app.database, (await seedProject(app.database)).id, { archived: true });
    await app.open('/projects');
    expect(screen.queryByText('Granary roof')).toBeNull();

    await press('Archived', 'radio');

    expect(screen.getByText('Granary roof')).toBeOnTheScreen();
    expect(screen.queryByText('Wharf piles')).toBeNull();
  });

  test('loads again after a failed query', async () => {
    await seedProject(app.database);
    app.database.connection.failQueries(/from "projects"/);
    await app.open('/projects');
    app.database.connection.stopFailing();

    await press('Try again');

    expect(screen.getByText('Granary roof')).toBeOnTheScreen();
  });
});

describe('Project editor', () => {
  test('saves a new project and opens it', async () => {
    await app.open('/project-editor');
    await enterText('Name', 'Tithe barn');
    await enterText('Site name', 'Great Coxwell');
    await enterText('Latitude', '51,64');
    await enterText('Longitude', '-1,61');
    await enterText('Notes', 'North truss');

    await press('Save project');

    for (const text of [
      'Tithe barn',
      'Great Coxwell · Europe',
      '51.64° N, 1.61° W',
      'North truss',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('goes back after saving when the caller asks for it', async () => {
    const view = await app.open('/project-editor?returnsToCaller=true');
    await enterText('Name', 'Tithe barn');

    await press('Save project');

    expect(view.getPathname()).toBe('/');
  });

  test('preselects the default region', async () => {
    const settings = { state: { defaultRegion: 'AS' }, version: 1 };
    app.device.storedItems.set('settings', JSON.stringify(settings));

    await app.open('/project-editor');

    expect(screen.getByRole('radio', { name: 'Asia' })).toBeChecked();
  });

  test('shows each error and saves nothing', async () => {
    await app.open('/project-editor');
    await enterText('Latitude', '54');

    await press('Save project');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter both coordinates, or neither.')).toBeOnTheScreen();
    expect(await listProjects(app.database, false)).toEqual([]);
  });

  test('suggests a sapwood model from the coordinates', async () => {
    await app.open('/project-editor');

    await enterText('Latitude', '54.35');
    await enterText('Longitude', '18.65');

    expect(screen.getByText('Suggested: Poland (Ważny 1990)')).toBeOnTheScreen();
  });

  test('stores a chosen sapwood model', async () => {
    const { id } = await seedProject(app.database);
    await app.open(`/project-editor?id=${id}`);

    await selectOption('Sapwood model for oak', 'hollstein-1980');
    await press('Save project');

    expect((await findProject(app.database, id))?.sapwoodModelId).toBe('hollstein-1980');
  });

  test('creates one project on a double tap', async () => {
    await app.open('/project-editor');
    await enterText('Name', 'Tithe barn');
    const button = screen.getByRole('button', { name: 'Save project' });

    await fireEvent.press(button);
    await fireEvent.press(button);
    await flushUpdates();

    expect(await listProjects(app.database, false)).toHaveLength(1);
  });

  test('keeps the typed text when the save fails', async () => {
    await app.open('/project-editor');
    await enterText('Name', 'Tithe barn');
    app.database.connection.failQueries(/insert into "projects"/);

    await press('Save project');

    expect(screen.getByText(/That could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tithe barn');
  });

  test('asks before it discards typed text', async () => {
    await app.open('/project-editor');
    await enterText('Name', 'Tithe barn');

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Project detail', () => {
  test('shows an edit after returning from the editor', async () => {
    await app.open(`/project/${(await seedProject(app.database)).id}`);

    await press('Edit project');
    await enterText('Name', 'Granary floor');
    await press('Save project');

    expect(screen.getByText('Granary floor')).toBeOnTheScreen();
  });

  test('renders only some rows of 300 samples', async () => {
    const { id } = await seedProject(app.database);
    const newSamples = Array.from({ length: 300 }, (_, index) =>
      buildNewSample({ sampleId: `S-${index}` }),
    );
    await createSamples(app.database, id, newSamples);

    await app.open(`/project/${id}`);

    expect(screen.getAllByText(/^S-\d+$/).length).toBeLessThan(30);
  });

  test.each([
    ['Import series', '/import?projectId='],
    ['Date all samples', '/site-dating/'],
    ['Felling dates', '/felling/'],
    ['Report', '/report?projectId='],
    ['Export', '/export?projectId='],
  ])('%s opens %s for the project', async (name, urlPrefix) => {
    const { projectId } = await seedSample(app.database);
    const view = await app.open(`/project/${projectId}`);

    await press(name);

    expect(view.getPathnameWithParams()).toBe(urlPrefix + projectId);
  });

  test.each([
    ['Archive', false],
    ['Restore', true],
  ])('%s toggles the archived flag', async (name, archived) => {
    const { id } = await seedProject(app.database);
    await updateProject(app.database, id, { archived });
    await app.open(`/project/${id}`);

    await press(name);

    expect((await findProject(app.database, id))?.archived).toBe(!archived);
  });

  test('names what Delete removes, and keeps it on Cancel', async () => {
    const { id, projectId } = await seedDatedSample(app.database);
    await finalizeSample(app.database, id);
    await app.open(`/project/${projectId}`);

    await press('Delete');
    expect(screen.getByText(/deletes its 1 sample \(1 finalized\)/)).toBeOnTheScreen();
    await pressInDialog('Cancel');

    expect(await findSample(app.database, id)).not.toBeNull();
  });

  test('deletes the project and its samples after confirmation', async () => {
    const { id } = await seedDatedSample(app.database);
    await app.open('/projects');
    await press(/Granary roof/);

    await press('Delete');
    await pressInDialog('Delete project');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(await findSample(app.database, id)).toBeNull();
  });

  test('says that a deleted project is gone', async () => {
    await app.open('/project/deleted');

    expect(screen.getByText('This record has been deleted.')).toBeOnTheScreen();
  });
});
