import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { commonStrings } from '@/core/i18n/common';
import type { ColorName } from '@/core/theme/colors';
import { RADII } from '@/core/theme/dimensions';
import { useTheme } from '@/core/theme/theme';
import type { Confidence, MatchFlag } from '@/domain/crossdating/types';
import type { SampleStatus } from '@/domain/samples/sample';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../layout/Stack';

export type Tone = { icon: LucideIcon; color: ColorName; fill: ColorName };

const STATUS_TONES: Record<SampleStatus, Tone> = {
  draft: { icon: CircleDashed, color: 'statusDraft', fill: 'statusDraftFill' },
  analyzed: { icon: Activity, color: 'statusAnalyzed', fill: 'statusAnalyzedFill' },
  dated: { icon: CalendarCheck, color: 'statusDated', fill: 'statusDatedFill' },
  finalized: { icon: Lock, color: 'statusFinalized', fill: 'statusFinalizedFill' },
};

export const FLAG_TONES: Record<MatchFlag | 'ambiguous', Tone> = {
  strong: { icon: Check, color: 'matchStrong', fill: 'matchStrongFill' },
  weak: { icon: Minus, color: 'matchWeak', fill: 'matchWeakFill' },
  ambiguous: { icon: Split, color: 'matchAmbiguous', fill: 'matchAmbiguousFill' },
};

export const CONFIDENCE_TONES: Record<Confidence, Tone> = {
  high: { ...FLAG_TONES.strong, icon: CircleCheck },
  low: FLAG_TONES.ambiguous,
  none: { icon: CircleSlash, color: 'foregroundMuted', fill: 'surfaceInset' },
};

/** An inline badge has no fill. */
type BadgeStyle = { inline?: boolean };

export function Badge({
  label,
  tone,
  inline = false,
}: BadgeStyle & { label: string; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={!inline && [styles.filled, { backgroundColor: colors[tone.fill] }]}>
      <Icon icon={tone.icon} size="badge" color={tone.color} />
      <AppText variant="captionStrong" color={tone.color}>
        {label}
      </AppText>
    </Row>
  );
}

export function StatusBadge({ status }: { status: SampleStatus }): ReactElement {
  return <Badge label={commonStrings.statuses[status]} tone={STATUS_TONES[status]} />;
}

export function MatchBadge({
  flag,
  ...badgeStyle
}: BadgeStyle & { flag: MatchFlag | 'ambiguous' }): ReactElement {
  return <Badge {...badgeStyle} label={commonStrings.flags[flag]} tone={FLAG_TONES[flag]} />;
}

export function ConfidenceBadge({
  confidence,
  ...badgeStyle
}: BadgeStyle & { confidence: Confidence }): ReactElement {
  const label = commonStrings.confidences[confidence];
  return <Badge {...badgeStyle} label={label} tone={CONFIDENCE_TONES[confidence]} />;
}

const styles = StyleSheet.create({
  filled: { paddingHorizontal: 7, paddingVertical: 4, borderRadius: RADII.badge },
});
