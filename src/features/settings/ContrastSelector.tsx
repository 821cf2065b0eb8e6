import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { ControlRow, Row } from '@/components/layout/Stack';
import { settingsStrings as strings } from '@/core/i18n/settings';
import { RADII, SPACING } from '@/core/theme/dimensions';
import { createThemedStyles, THEMES } from '@/core/theme/theme';
import { type Contrast, CONTRASTS } from '@/domain/settings';

const SAMPLE_POINTS =
  '8,27 15,20 22,24 28,14 35,44 42,12 49,28 56,20 62,37 69,14 76,10 83,32 90,15';
const MASTER_POINTS =
  '8,30 15,23 22,22 28,21 35,33 42,24 49,28 56,23 62,26 69,23 76,22 83,28 90,24';

function ContrastPreview({ contrast }: { contrast: Contrast }): ReactElement {
  const { colors, curveWidths } = THEMES[contrast];
  const lineStyle = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={{ backgroundColor: colors.background }}>
      <Svg width="100%" height={54} viewBox="0 0 98 54">
        <Polyline
          {...lineStyle}
          points={SAMPLE_POINTS}
          stroke={colors.chartSample}
          strokeWidth={curveWidths.sample}
        />
        <Polyline
          {...lineStyle}
          points={MASTER_POINTS}
          stroke={colors.chartMaster}
          strokeWidth={curveWidths.master}
        />
      </Svg>
    </View>
  );
}

type ContrastSelectorProps = { value: Contrast; onChange: (contrast: Contrast) => void };

export function ContrastSelector({ value, onChange }: ContrastSelectorProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={strings.contrast}>
      <ControlRow>
        {CONTRASTS.map((contrast) => {
          const isSelected = contrast === value;
          return (
            <Touchable
              key={contrast}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(contrast)}
              style={styles.option}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <ContrastPreview contrast={contrast} />
              </View>
              <Row gap="xs" justify="center">
                {isSelected && <Icon icon={Check} size="badge" color="actionFill" />}
                <AppText variant="label" color={isSelected ? 'actionFill' : 'foreground'}>
                  {strings.contrasts[contrast]}
                </AppText>
              </Row>
            </Touchable>
          );
        })}
      </ControlRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { gap: SPACING.xs },
  frame: {
    margin: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  selectedFrame: { margin: 0, borderWidth: 2, borderColor: colors.actionFill },
}));
