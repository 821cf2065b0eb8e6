import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { commonStrings } from '@/core/i18n/common';
import { dateEstimateStrings as strings } from '@/core/i18n/date-estimate';
import { SPACING } from '@/core/theme/dimensions';
import { useTheme } from '@/core/theme/theme';
import { useLargeText } from '@/core/theme/useLargeText';
import type { DateEstimate } from '@/domain/crossdating/types';
import { formatYear } from '@/domain/years';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { CONFIDENCE_TONES } from '../feedback/Badges';
import { Banner } from '../feedback/Banner';
import { Card, CardSection, Divider } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Column, Row } from '../layout/Stack';

export type NextStep = { icon: LucideIcon; title: string; detail: string; onPress: () => void };

type HeadlineProps = {
  estimate: DateEstimate;
  searchedMasterCount: number;
  /** The records have changed since, so the year is shown without its confidence. */
  isOutdated: boolean;
};

type DateEstimateCardProps = HeadlineProps & {
  /** Replaces the sentence for estimate.reason. */
  explanation?: string | undefined;
  /** Follows the explanation. */
  note?: string | undefined;
  nextSteps?: readonly NextStep[];
  /** Without it, a suspected ring error is shown without a link. */
  onOpenRing?: ((ringIndex: number) => void) | undefined;
};

function describeReason({ reason, confidence }: DateEstimate): string {
  const isPossibleDate = reason === 'weakEvidence' && confidence === 'low';
  return isPossibleDate ? strings.weakPossibleDate : strings.reasons[reason];
}

function Headline({ estimate, searchedMasterCount, isOutdated }: HeadlineProps): ReactElement {
  const { endYear, confidence, supportingMasterIds } = estimate;
  const tone = CONFIDENCE_TONES[isOutdated ? 'none' : confidence];
  const backgroundColor = useTheme().colors[tone.fill];
  const isStacked = useLargeText();
  const year = endYear !== null && <AppText variant="display">{formatYear(endYear)}</AppText>;
  return (
    <Row accessible gap="md" style={[styles.headline, { backgroundColor }]}>
      {!isStacked && year}
      <Column grow>
        {isStacked && year}
        <AppText variant={year ? 'bodyStrong' : 'title'} color={year ? tone.color : 'foreground'}>
          {isOutdated ? strings.outdated : commonStrings.confidences[confidence]}
        </AppText>
        {supportingMasterIds.length > 0 && (
          <AppText variant="detail">{strings.support(supportingMasterIds.length)}</AppText>
        )}
        <AppText variant="caption" color="foregroundMuted">
          {strings.searched(searchedMasterCount)}
        </AppText>
      </Column>
      <Icon icon={tone.icon} size="header" color={tone.color} />
    </Row>
  );
}

/** The children form the bottom of the card. */
export function DateEstimateCard(props: PropsWithChildren<DateEstimateCardProps>): ReactElement {
  const { estimate, explanation, note, nextSteps = [], onOpenRing, children } = props;
  const { ringError, alternativeEndYears } = estimate;
  return (
    <Card testID="date-estimate">
      <Headline {...props} />
      <CardSection>
        <AppText variant="detail">{explanation ?? describeReason(estimate)}</AppText>
        {note ? <AppText variant="detail">{note}</AppText> : null}
        {alternativeEndYears.length > 0 && (
          <AppText variant="label">{strings.alternatives(alternativeEndYears)}</AppText>
        )}
      </CardSection>
      {ringError && (
        <Banner
          isFlush
          tone="warning"
          title={strings.ringErrorTitle(ringError)}
          message={strings.ringErrorMessage(ringError)}
          action={
            onOpenRing && {
              label: strings.openRingEditor,
              onPress: () => onOpenRing(ringError.ringIndex),
            }
          }
        />
      )}
      {nextSteps.length > 0 && (
        <>
          <Divider />
          <AppText variant="caption" color="foregroundMuted" role="heading" style={styles.caption}>
            {strings.nextSteps}
          </AppText>
          {nextSteps.map((step) => (
            <ListRow key={step.title} {...step} />
          ))}
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  caption: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
