import type { ReactElement } from 'react';

import { seriesFileStrings as strings } from '@/core/i18n/series-file';
import type { ParseResult } from '@/domain/formats/types';

import { ProblemList } from './ProblemList';

type ParseProblemsProps = { result: ParseResult; errorsTitle: string };

export function ParseProblems({
  result: { errors, warnings },
  errorsTitle,
}: ParseProblemsProps): ReactElement {
  return (
    <>
      <ProblemList
        tone="error"
        title={errorsTitle}
        problems={errors}
        describeProblem={strings.problem}
      />
      <ProblemList
        tone="warning"
        title={strings.warningsTitle(warnings.length)}
        problems={warnings}
        describeProblem={strings.problem}
      />
    </>
  );
}
