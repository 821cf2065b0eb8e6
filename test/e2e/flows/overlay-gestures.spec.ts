import { expect, type Page } from '@playwright/test';

import { crossDate } from '../support/cross-date-steps';
import { openAppWithLibrary, test } from '../support/fixtures';
import { importSeries } from '../support/import-steps';
import { buildTimberWidths } from '../support/library';
import { createProject } from '../support/records-steps';

type Point = { x: number; y: number };

const STEP_COUNT = 12;

const getChart = (page: Page) => page.getByRole('img', { name: /^Overlay/ });

/** Moves one finger for each [from, to] pair; the points are relative to the chart's centre. */
async function moveFingers(page: Page, strokes: [Point, Point][]) {
  const box = (await getChart(page).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const touchPoints = strokes.map(([from, to], id) => ({
      id,
      x: box.x + box.width / 2 + from.x + ((to.x - from.x) * step) / STEP_COUNT,
      y: box.y + box.height / 2 + from.y + ((to.y - from.y) * step) / STEP_COUNT,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the overlay pans and pinches, and a vertical drag scrolls the screen', async ({ page }) => {
  await openAppWithLibrary(page);
  await createProject(page, { name: 'Granary roof' });
  await importSeries(page, { sampleId: 'GD-14', widthsUm: buildTimberWidths(1551, 1630) });
  await crossDate(page);
  const chart = getChart(page);
  await chart.scrollIntoViewIfNeeded();
  await expect(chart).toHaveAccessibleName(/Showing 1575–1630/);

  await moveFingers(page, [
    [
      { x: -120, y: 0 },
      { x: 140, y: 0 },
    ],
  ]);
  await expect(chart).toHaveAccessibleName(/Showing 1551–1606/);

  await moveFingers(page, [
    [
      { x: -140, y: 0 },
      { x: -20, y: 0 },
    ],
    [
      { x: 140, y: 0 },
      { x: 20, y: 0 },
    ],
  ]);
  await expect(chart).toHaveAccessibleName(/Showing 1551–1630/);

  const chartTop = (await chart.boundingBox())!.y;
  await moveFingers(page, [
    [
      { x: 0, y: 50 },
      { x: 0, y: -100 },
    ],
  ]);
  await expect.poll(async () => (await chart.boundingBox())!.y).toBeLessThan(chartTop - 80);
});
