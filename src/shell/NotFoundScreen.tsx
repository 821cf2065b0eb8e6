import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { errorStrings } from '@/core/i18n/errors';

export function NotFoundScreen(): ReactElement {
  const { title, message, action } = errorStrings.routeMissing;
  return (
    <ScreenContainer>
      <EmptyState title={title} message={message}>
        <Button label={action} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScreenContainer>
  );
}
