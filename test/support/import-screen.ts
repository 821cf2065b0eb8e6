import { listProjectSamples } from '@/db/sample-repository';

import { createPickedFile } from './fake-services';
import { buildWidths } from './records';
import { createTestApp, press, selectOption } from './render-app';
import { seedProject, seedSample } from './seed';

export const SHORT_MESSAGE = 'At least 30 rings are needed.';

export function buildSequence(count: number, first: number, step = 1) {
  return Array.from({ length: count }, (_, index) => first + index * step);
}

export function buildSeries(sampleId: string, ringCount = 40) {
  return { sampleId, widthsUm: buildWidths(ringCount) };
}

export async function openImport({ existingSampleId = '' } = {}) {
  const app = await createTestApp();
  const project = await seedProject(app.database);
  if (existingSampleId)
    await seedSample(app.database, { projectId: project.id, sampleId: existingSampleId });
  const view = await app.open('/');
  await press('Import series');

  async function chooseFile(content: string | Uint8Array, name = 'beams.rwl') {
    app.device.pickedFile = createPickedFile(name, content);
    await press('Choose file');
  }

  const listSamples = () => listProjectSamples(app.database, project.id);
  return { ...app, project, view, chooseFile, listSamples };
}

export async function saveAsOak() {
  await selectOption('Species', 'Quercus');
  await press(/^Save .*samples?$/);
}
