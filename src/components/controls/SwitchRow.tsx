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
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 52, padding: 3, borderRadius: 16, backgroundColor: colors.outline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.actionFill },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.surface },
}));
