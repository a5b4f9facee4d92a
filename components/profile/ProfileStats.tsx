import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTextWidth } from '@/components/ui/font-scale';
import { Touchable } from '@/components/ui/Touchable';
import { useProfileCounts } from '@/hooks/members/use-profile-counts';
import { t } from '@/locales/translate';
import { SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

const STATS = [
  { name: 'hosted', href: '/profile/events?tab=hosted' },
  { name: 'attended', href: '/profile/events?tab=attended' },
  { name: 'reviews', href: '/profile/reviews' },
  { name: 'checkIns', href: '/profile/check-ins' },
] as const;

const MIN_TEXT_WIDTH_FOR_ONE_ROW = 310;

/** Each total opens its list. */
export function ProfileStats(): ReactNode {
  const styles = useStyles();
  const counts = useProfileCounts();
  const columnCount = useTextWidth() >= MIN_TEXT_WIDTH_FOR_ONE_ROW ? STATS.length : 2;
  return (
    <View style={styles.row}>
      {STATS.map(({ name, href }, index) => {
        const count = counts[name];
        const label = t(`ownProfile.stats.${name}`, { count: parseInt(count ?? '0', 10) });
        return (
          <Touchable
            key={name}
            aria-label={count ? `${count} ${label}` : label}
            onPress={() => router.push(href)}
            style={[
              styles.stat,
              { width: `${100 / columnCount}%` },
              index % columnCount > 0 && styles.divided,
            ]}
          >
            <AppText variant="heading" role="none">
              {count ?? '–'}
            </AppText>
            <AppText variant="caption" tone="secondary" style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
  stat: { minHeight: SIZES.touchTarget, alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  label: { textAlign: 'center' },
}));
