import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useEventCounts } from '@/hooks/events/use-event-counts';
import { usePlaceCounts } from '@/hooks/places/use-place-counts';
import { t } from '@/locales/translate';
import { SIZES } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

const STATS = [
  { name: 'hosted', href: '/profile/events?tab=hosted' },
  { name: 'attended', href: '/profile/events?tab=attended' },
  { name: 'reviews', href: '/profile/reviews' },
  { name: 'checkIns', href: '/profile/check-ins' },
] as const;

/** Each total opens its list. */
export function ProfileStats(): ReactNode {
  const styles = useStyles();
  const counts = { ...useEventCounts(), ...usePlaceCounts() };
  return (
    <View style={styles.row}>
      {STATS.map(({ name, href }, index) => (
        <Touchable
          key={name}
          onPress={() => router.push(href)}
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <AppText variant="heading" role="none">
            {counts[name] ?? '–'}
          </AppText>
          <AppText variant="caption" tone="secondary" style={styles.label}>
            {t(`ownProfile.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  stat: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  label: { textAlign: 'center' },
}));
