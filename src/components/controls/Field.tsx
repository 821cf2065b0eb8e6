import type { PropsWithChildren, ReactElement } from 'react';

import { RADII, SPACING, TOUCH_TARGET } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';
import { TEXT_VARIANTS } from '@/core/theme/typography';

import { AppText } from '../AppText';
import { Column } from '../layout/Stack';

export type FieldProps = {
  label: string;
  /** The label is then read by screen readers only. */
  hidesLabel?: boolean | undefined;
  hint?: string | undefined;
  error?: string | undefined;
};

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hidesLabel,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const note = error ?? hint;
  return (
    <Column gap="xs">
      {!hidesLabel && <AppText variant="label">{label}</AppText>}
      {children}
      {note ? (
        <AppText
          variant="detail"
          color={error ? 'errorForeground' : 'foregroundMuted'}
          aria-live={error ? 'polite' : 'off'}
        >
          {note}
        </AppText>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createThemedStyles(({ colors, controlBorderWidth }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
    borderWidth: controlBorderWidth,
    borderColor: colors.outline,
    borderRadius: RADII.control,
  },
  focused: { borderColor: colors.actionFill, boxShadow: `0 0 0 1px ${colors.actionFill}` },
  invalid: { borderColor: colors.errorForeground },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    // No line height: on iOS it shifts the text of a single-line input.
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.foreground,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
