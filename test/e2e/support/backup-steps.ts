import type { Page } from '@playwright/test';

import { getButton } from './fixtures';

/** Starts on the Restore screen. */
export async function chooseBackupFile(page: Page, bytes: Uint8Array, name = 'backup.latewood') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (backup|another) file$/).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}
