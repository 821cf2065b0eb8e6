import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/theme';

import { ListRow } from '../layout/ListRow';

type SwitchRowProps = {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch. It is drawn here so that it follows the contrast setting. */
export function SwitchRow({ title, detail, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={detail}
      title={title}
      detail={detail}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={[styles.thumb, value && styles.activeThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Off is hollow: in High, the outline and action colours are both nearly black.
  track: { width: 52, padding: 1, borderWidth: 2, borderColor: colors.outline, borderRadius: 16 },
  activeTrack: {
    alignItems: 'flex-end',
    backgroundColor: colors.actionFill,
    borderColor: colors.actionFill,
  },
  thumb: { width: 18, height: 18, margin: 4, borderRadius: 13, backgroundColor: colors.outline },
  activeThumb: { width: 26, height: 26, margin: 0, backgroundColor: colors.surface },
}));
