import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/core/theme/dimensions';

import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';

type Statistic = { label: string; value: ReactNode };

/** Labelled values side by side. They wrap and are never truncated. */
export function StatisticRow({ statistics }: { statistics: readonly Statistic[] }): ReactElement {
  return (
    <Row wrap gap="md" align="flex-start" justify="space-between" style={{ rowGap: SPACING.sm }}>
      {statistics.map(({ label, value }) => (
        <Column key={label} accessible style={{ maxWidth: '100%' }}>
          <AppText variant="caption" color="foregroundMuted">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{value}</AppText>
        </Column>
      ))}
    </Row>
  );
}
