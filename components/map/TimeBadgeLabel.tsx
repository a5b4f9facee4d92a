import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { TimeBadge } from '@/lib/format/event-time';
import { FIXED_COLORS } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';

const BADGE_COLORS = {
  now: FIXED_COLORS.now,
  upcoming: FIXED_COLORS.black,
  past: FIXED_COLORS.past,
};

/** Overlaps the bottom of the disc above it. */
export function TimeBadgeLabel({ kind, text }: TimeBadge): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: BADGE_COLORS[kind] }]}>
      <AppText variant="micro" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    marginTop: -SPACE.lg,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: FIXED_COLORS.white,
  },
  text: { color: FIXED_COLORS.white, fontSize: 12 },
});
