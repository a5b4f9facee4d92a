import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { WalkTabIndicator } from '@/components/walks/WalkTabIndicator';
import { useTabBarOffset } from '@/hooks/core/use-bottom-inset';
import { t, type TranslationKey } from '@/locales/translate';
import type { IconName } from '@/theme/icons';
import { RADII, SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface Tab {
  routeName: string;
  labelKey: TranslationKey;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: Tab[] = [
  { routeName: 'index', labelKey: 'tabs.map', icon: 'map-outline', selectedIcon: 'map' },
  {
    routeName: 'places',
    labelKey: 'tabs.places',
    icon: 'map-marker-outline',
    selectedIcon: 'map-marker',
  },
  { routeName: 'guide', labelKey: 'tabs.guide', icon: 'compass-outline', selectedIcon: 'compass' },
  { routeName: 'walks', labelKey: 'tabs.walks', icon: 'paw-outline', selectedIcon: 'paw' },
  {
    routeName: 'profile',
    labelKey: 'tabs.profile',
    icon: 'account-outline',
    selectedIcon: 'account',
  },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { bottom: useTabBarOffset() }]}>
      {TABS.map(({ routeName, labelKey, icon, selectedIcon }) => {
        if (!state.routeNames.includes(routeName)) return null;
        const isSelected = state.routes[state.index]?.name === routeName;
        const tone = isSelected ? 'text' : 'secondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? selectedIcon : icon} size={24} tone={tone} />
            <AppText variant="micro" tone={tone} maxFontSizeMultiplier={1.2}>
              {t(labelKey)}
            </AppText>
            {routeName === 'walks' && <WalkTabIndicator />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: SPACE.edge,
    right: SPACE.edge,
    height: SIZES.tabBar,
    paddingHorizontal: SPACE.sm,
    flexDirection: 'row',
    borderRadius: RADII.tabBar,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
