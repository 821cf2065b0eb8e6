import { router } from 'expo-router';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { SpanBar, type SpanScale } from '@/components/graphics/SpanBar';
import { CardSection, CardSlice } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { SpeciesName } from '@/components/records/SpeciesName';
import { commonStrings } from '@/core/i18n/common';
import { ICON_SIZES, SPACING } from '@/core/theme/dimensions';
import type { MasterSummary } from '@/domain/masters/master';
import { formatYearSpan } from '@/domain/years';

import { FavoriteButton } from './FavoriteButton';
import { OwnMasterBadge } from './OwnMasterBadge';

type MasterRowProps = { master: MasterSummary; scale: SpanScale; isLast: boolean };

/** An arrow marks a master that begins before the scale. */
function ClippedSpanBar({ master, scale }: Omit<MasterRowProps, 'isLast'>): ReactElement {
  return (
    <View>
      <SpanBar master={master} scale={scale} />
      {master.firstYear < scale.startYear && (
        <View style={styles.clipMark}>
          <Icon icon={ChevronsLeft} size="badge" color="chartMaster" />
        </View>
      )}
    </View>
  );
}

export const MasterRow = memo(function MasterRow({
  master,
  scale,
  isLast,
}: MasterRowProps): ReactElement {
  return (
    <CardSlice isFirst={false} isLast={isLast}>
      <Touchable
        testID="master-row"
        onPress={() => router.push({ pathname: '/master/[id]', params: { id: master.id } })}
      >
        <CardSection style={styles.section}>
          <Column style={styles.text}>
            <Row wrap gap="xs">
              <AppText variant="heading" numberOfLines={2} style={styles.name}>
                {master.name}
              </AppText>
              {master.origin === 'own' && <OwnMasterBadge />}
              {master.retired && (
                <AppText variant="detail" color="foregroundMuted">
                  {commonStrings.masterRetired}
                </AppText>
              )}
            </Row>
            <AppText variant="detail" color="foregroundMuted">
              <AppText variant="label">{formatYearSpan(master.firstYear, master.lastYear)}</AppText>
              {' · '}
              <SpeciesName species={master.species} />
              {` · ${commonStrings.regions[master.region]}`}
            </AppText>
          </Column>
          <ClippedSpanBar master={master} scale={scale} />
        </CardSection>
      </Touchable>
      {/* A sibling of the row's button, because screen readers skip a nested one. */}
      <View style={styles.star}>
        <FavoriteButton master={master} />
      </View>
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  section: { gap: 6, paddingVertical: 10 },
  text: { paddingRight: SPACING.xxl },
  name: { flexShrink: 1, marginRight: SPACING.xs },
  star: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  clipMark: { position: 'absolute', top: -1, left: -ICON_SIZES.badge },
});
