import { expect, type Page } from '@playwright/test';

import { getButton, getText, openTab, selectOnScreen } from './fixtures';

type ProjectInput = {
  name: string;
  siteName?: string;
  lat?: number | string;
  lon?: number | string;
  notes?: string;
};

export function getField(page: Page, label: string) {
  return selectOnScreen(page.getByLabel(label, { exact: true }));
}

/** Starts on any tab and ends on the detail screen of the new project. */
export async function createProject(page: Page, { name, siteName, lat, lon, notes }: ProjectInput) {
  await openTab(page, 'Projects');
  await getButton(page, 'New project').click();
  const values = { Name: name, 'Site name': siteName, Latitude: lat, Longitude: lon, Notes: notes };
  for (const [label, value] of Object.entries(values)) {
    if (value !== undefined) await getField(page, label).fill(String(value));
  }
  await getButton(page, 'Save project').click();
  await expect(getText(page, 'No samples yet')).toBeVisible();
}
