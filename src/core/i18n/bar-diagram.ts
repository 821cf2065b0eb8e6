import { getTotalSpan, type Timber } from '@/domain/site-review/timber';
import { formatYearSpan } from '@/domain/years';

import { formatFellingDate } from './felling';
import { formatCount } from './format';

export const barDiagramStrings = {
  parts: {
    heartwood: 'Measured rings',
    sapwood: 'Sapwood',
    boundary: 'Sapwood boundary',
    pith: 'Pith',
    barkEdge: 'Bark edge',
    fellingRange: 'Felling range',
    earliestFelling: 'Earliest felling',
  },
  relativeYears: 'Relative years',
};

function describeYears(timbers: readonly Timber[]): string {
  const { startYear, endYear } = getTotalSpan(timbers);
  const isRelative = timbers.some((timber) => timber.fellingDate === null);
  return `${isRelative ? 'relative years ' : ''}${formatYearSpan(startYear, endYear)}`;
}

export function describeBarDiagram(timbers: readonly Timber[]): string {
  return `Bar diagram: ${formatCount(timbers.length, 'timber')}, ${describeYears(timbers)}`;
}

/** Everything that the bar of `timber` shows. */
export function describeTimber(timber: Timber): string {
  const { pith, barkEdge, sapwoodRingCount, fellingDate } = timber;
  return [
    `Rings ${describeYears([timber])}`,
    pith && 'pith',
    sapwoodRingCount === 0 && 'heartwood/sapwood boundary',
    sapwoodRingCount && formatCount(sapwoodRingCount, 'sapwood ring'),
    barkEdge && 'bark edge',
    fellingDate && formatFellingDate(fellingDate),
  ]
    .filter(Boolean)
    .join(', ');
}
