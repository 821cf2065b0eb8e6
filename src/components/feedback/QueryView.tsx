import type { ReactElement, ReactNode } from 'react';

import { commonStrings } from '@/core/i18n/common';
import { errorStrings } from '@/core/i18n/errors';
import type { QueryState } from '@/core/query-state';

import { EmptyState } from './EmptyState';
import { SkeletonList } from './SkeletonList';
import { Button } from '../controls/Button';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScreenHeader } from '../layout/ScreenHeader';

type QueryViewProps<T> = { query: QueryState<T | null>; children: (data: T) => ReactNode };

/** Shows the loading, error and deleted (null) states of a query, or renders its data. */
export function QueryView<T>({ query, children }: QueryViewProps<T>): ReactNode {
  if (query.status === 'loading') return <SkeletonList />;
  if (query.status === 'error') {
    return (
      <EmptyState {...errorStrings.loadFailed}>
        <Button label={commonStrings.tryAgain} onPress={query.retry} />
      </EmptyState>
    );
  }
  return query.data === null ? (
    <EmptyState {...errorStrings.recordMissing} />
  ) : (
    children(query.data)
  );
}

type QueryScreenProps<T> = QueryViewProps<T> & { title: string; isModal?: boolean };

/** For a screen whose header and footer need the data: the children render the whole screen. */
export function QueryScreen<T>({
  query,
  title,
  isModal = false,
  children,
}: QueryScreenProps<T>): ReactElement {
  if (query.status === 'loaded' && query.data !== null) return <>{children(query.data)}</>;
  return (
    <ScreenContainer header={<ScreenHeader title={title} isModal={isModal} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenContainer>
  );
}
