import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { errorStrings } from '@/core/i18n/errors';

import { FailureScreen } from './FailureScreen';

export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen {...errorStrings.crash} onRetry={retry} />;
}
