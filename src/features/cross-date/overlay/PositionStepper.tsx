import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { MatchBadge } from '@/components/feedback/Badges';
import { Column, Row } from '@/components/layout/Stack';
import { crossDateStrings } from '@/core/i18n/cross-date';
import { SPACING } from '@/core/theme/dimensions';
import { getMatchFlag } from '@/domain/crossdating/flags';
import type { Candidate } from '@/domain/crossdating/types';

type PositionStepperProps = {
  position: Candidate;
  isSelected: boolean;
  canShiftTo: (endYear: number) => boolean;
  onShiftTo: (endYear: number) => void;
};

const strings = crossDateStrings.overlay;

export function PositionStepper(props: PositionStepperProps): ReactElement {
  const { position, isSelected, canShiftTo, onShiftTo } = props;
  const flag = getMatchFlag(position);
  const getShiftProps = (shift: number) => ({
    disabled: !canShiftTo(position.endYear + shift),
    onPress: () => onShiftTo(position.endYear + shift),
  });
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton icon={ChevronLeft} label={strings.shiftEarlier} {...getShiftProps(-1)} />
      <Column grow accessible aria-live="polite" align="center">
        <Row wrap justify="center" style={styles.title}>
          <AppText variant="heading">{strings.endYear(position.endYear)}</AppText>
          {isSelected ? (
            flag && <MatchBadge inline flag={flag} />
          ) : (
            <AppText variant="caption" color="foregroundMuted">
              {strings.preview}
            </AppText>
          )}
        </Row>
        <AppText variant="detail" align="center">
          {strings.statistics(position)}
        </AppText>
      </Column>
      <IconButton icon={ChevronRight} label={strings.shiftLater} {...getShiftProps(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.xs },
  title: { rowGap: 0 },
});
