import { type ReactElement, useState } from 'react';

import { seriesFileStrings as strings } from '@/core/i18n/series-file';

import { AppText } from '../AppText';
import { Banner } from '../feedback/Banner';

type ProblemListProps<Problem> = {
  tone: 'error' | 'warning';
  title: string;
  problems: readonly Problem[];
  describeProblem: (problem: Problem) => string;
};

const COLLAPSED_COUNTS = { error: 3, warning: 1 };
/** A file can have thousands of problems, too many to render in one step. */
const PAGE_SIZE = 50;

export function ProblemList<Problem>({
  tone,
  title,
  problems,
  describeProblem,
}: ProblemListProps<Problem>): ReactElement | null {
  const collapsedCount = COLLAPSED_COUNTS[tone];
  const [visibleCount, setVisibleCount] = useState(collapsedCount);
  if (problems.length === 0) return null;

  const nextCount = Math.min(PAGE_SIZE, problems.length - visibleCount);
  const action =
    nextCount > 0
      ? {
          label: strings.showMore(nextCount),
          onPress: () => setVisibleCount(visibleCount + nextCount),
        }
      : { label: strings.showFewer, onPress: () => setVisibleCount(collapsedCount) };

  return (
    <Banner
      tone={tone}
      title={title}
      action={problems.length > collapsedCount ? action : undefined}
    >
      {problems.slice(0, visibleCount).map((problem, index) => (
        <AppText key={index} variant="detail">
          {describeProblem(problem)}
        </AppText>
      ))}
    </Banner>
  );
}
