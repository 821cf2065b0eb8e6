import {
  buildBarLegend,
  buildBarShapes,
  fitBarScale,
} from '@/components/graphics/bar-diagram-geometry';
import type { Timber } from '@/domain/site-review/timber';

const TIMBER: Timber = {
  startYear: 1501,
  endYear: 1600,
  pith: false,
  barkEdge: false,
  sapwoodRingCount: null,
  fellingDate: null,
};

/** One unit a year, with the first ring of TIMBER starting at 0. */
const SCALE = { startYear: 1500.5, endYear: 1700.5, ticks: [] };

test('the sapwood takes the outermost rings of the bar', () => {
  const [, heartwood, sapwood] = buildBarShapes({ ...TIMBER, sapwoodRingCount: 12 }, SCALE, 200);

  expect(heartwood!.path).toMatch(/^M0\.0 [\d.]+H88\.0/);
  expect(sapwood!.path).toMatch(/^M88\.0 [\d.]+H100\.0/);
});

test('the scale includes the end of the felling range', () => {
  const fellingDate = {
    kind: 'range',
    earliestYear: 1610,
    latestYear: 1641,
    probability: 0.96,
  } as const;

  expect(fitBarScale([{ ...TIMBER, fellingDate }], 4).endYear).toBeGreaterThan(1641);
});

test('the legend lists only the parts that occur', () => {
  const legend = buildBarLegend([{ ...TIMBER, pith: true, sapwoodRingCount: 0 }]);

  expect(legend.map(({ part }) => part)).toEqual(['heartwood', 'boundary', 'pith']);
});
