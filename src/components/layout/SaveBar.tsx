import type { ReactElement } from 'react';

import { errorStrings } from '@/core/i18n/errors';

import { ActionBar } from './ActionBar';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';

type SaveBarProps = {
  label: string;
  /** Points to the errors of the form, which may be scrolled out of view. */
  hasErrors: boolean;
  isPending: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function SaveBar({ hasErrors, ...buttonProps }: SaveBarProps): ReactElement {
  return (
    <ActionBar>
      {hasErrors && (
        <AppText variant="label" color="errorForeground" align="center" role="alert">
          {errorStrings.invalidFields}
        </AppText>
      )}
      <Button {...buttonProps} />
    </ActionBar>
  );
}
