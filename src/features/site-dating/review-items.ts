import { BAR_TICK_COUNT, BARS_PER_AXIS } from '@/components/graphics/BarDiagram';
import type { SpanScale } from '@/components/graphics/SpanBar';
import { fitBarScale } from '@/components/graphics/bar-diagram-geometry';
import type { GenusRequest } from '@/domain/site-dating/types';
import type { ReviewedGroup, ReviewedSample, SiteReview } from '@/domain/site-review/review';
import type { Timber } from '@/domain/site-review/timber';

export type ReviewItem = { key: string } & (
  | { kind: 'genus'; request: GenusRequest }
  | { kind: 'groupHeader'; group: ReviewedGroup }
  | { kind: 'axis'; timbers: Timber[]; scale: SpanScale; isFirst: boolean }
  | { kind: 'sample'; entry: ReviewedSample; scale: SpanScale | null; isLast: boolean }
  | { kind: 'groupFooter'; group: ReviewedGroup; timbers: Timber[] }
  | { kind: 'ungroupedHeader' }
);

function listGroupItems(group: ReviewedGroup): ReviewItem[] {
  const timbers = group.members.map((member) => member.timber);
  const scale = fitBarScale(timbers, BAR_TICK_COUNT);
  const items: ReviewItem[] = [{ kind: 'groupHeader', key: `header-${group.number}`, group }];
  group.members.forEach((entry, index) => {
    const key = entry.sample.id;
    if (index % BARS_PER_AXIS === 0) {
      items.push({ kind: 'axis', key: `axis-${key}`, timbers, scale, isFirst: index === 0 });
    }
    items.push({ kind: 'sample', key, entry, scale, isLast: false });
  });
  return [...items, { kind: 'groupFooter', key: `footer-${group.number}`, group, timbers }];
}

function listUngroupedItems(entries: ReviewedSample[], genus: string): ReviewItem[] {
  if (entries.length === 0) return [];
  return [
    { kind: 'ungroupedHeader', key: `ungrouped-${genus}` },
    ...entries.map((entry, index): ReviewItem => {
      const isLast = index === entries.length - 1;
      return { kind: 'sample', key: entry.sample.id, entry, scale: null, isLast };
    }),
  ];
}

/** The review as one flat list, so that it can be virtualized. */
export function listReviewItems({ genera, dating }: SiteReview): ReviewItem[] {
  return genera.flatMap(({ genus, groups, ungroupedSamples }, index): ReviewItem[] => [
    { kind: 'genus', key: `genus-${genus}`, request: dating.request.genera[index]! },
    ...groups.flatMap(listGroupItems),
    ...listUngroupedItems(ungroupedSamples, genus),
  ]);
}
