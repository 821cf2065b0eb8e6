import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import Archive from 'lucide-react-native/icons/archive';
import Folder from 'lucide-react-native/icons/folder';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { commonStrings } from '@/core/i18n/common';
import { BAR_HEIGHT, RADII, SPACING } from '@/core/theme/dimensions';
import { createThemedStyles } from '@/core/theme/theme';

const TABS = [
  { name: 'index', label: commonStrings.tabs.dashboard, icon: House },
  { name: 'projects', label: commonStrings.tabs.projects, icon: Folder },
  { name: 'library', label: commonStrings.tabs.library, icon: LibraryBig },
  { name: 'archive', label: commonStrings.tabs.archive, icon: Archive },
  { name: 'settings', label: commonStrings.tabs.settings, icon: Settings },
];

function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ name }) => name === route.name);
        if (!tab) return null;
        const isSelected = index === state.index;
        const color = isSelected ? 'actionFill' : 'foregroundMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={() => navigateToTab(route.key)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={tab.icon} size="header" color={color} />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              // Five labels share the screen width.
              maxFontSizeMultiplier={1.1}
            >
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tab: { flex: 1, minHeight: BAR_HEIGHT, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.surfaceSelected },
}));
