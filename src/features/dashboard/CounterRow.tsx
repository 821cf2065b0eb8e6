import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { Row } from '@/components/layout/Stack';
import { dashboardStrings } from '@/core/i18n/dashboard';
import { SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

type CounterRowProps = { projectCount: number; favoriteCount: number; finalizedCount: number };

export function CounterRow(counts: CounterRowProps): ReactElement {
  const styles = useStyles();
  const labels = dashboardStrings.counters;
  const counters: { label: string; count: number; href: Href }[] = [
    { label: labels.projects, count: counts.projectCount, href: '/archive?filter=activeProjects' },
    { label: labels.favorites, count: counts.favoriteCount, href: '/library?filter=favorites' },
    { label: labels.finalized, count: counts.finalizedCount, href: '/archive?filter=finalized' },
  ];

  return (
    <Row wrap gap="lg" align="stretch" style={styles.row}>
      {counters.map(({ label, count, href }, index) => (
        <Touchable
          key={label}
          aria-label={dashboardStrings.counterLabel(label, count)}
          onPress={() => router.navigate(href)}
          style={[styles.counter, index < counters.length - 1 && styles.separated]}
        >
          <AppText variant="display">{count}</AppText>
          <Row gap="xs">
            <AppText variant="label" color="foregroundMuted">
              {label}
            </AppText>
            <Icon icon={ChevronRight} size="badge" color="foregroundMuted" />
          </Row>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingBottom: SPACING.xs },
  counter: { flexGrow: 1 },
  separated: { borderRightWidth: 1, borderRightColor: colors.divider },
}));
