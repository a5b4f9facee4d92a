import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getSharedCategory, isEvent, type Pin } from '@/domain/map/pins';
import { t } from '@/locales/translate';
import { CATEGORY_FILLS, FIXED_COLORS } from '@/theme/themes';
import { SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { PinDisc } from './PinDisc';

const DISC_SIZES = { events: 44, places: 34 };

/** A count of events, or a smaller count of places in the colour of their shared category. */
export function ClusterDisc({ pin }: { pin: Pin }): ReactNode {
  const { colors } = useTheme();
  const hasEvents = isEvent(pin.firstItem);
  const category = getSharedCategory(pin);
  const count = pin.items.length;
  return (
    <PinDisc
      size={hasEvents ? DISC_SIZES.events : DISC_SIZES.places}
      color={category ? CATEGORY_FILLS[category] : colors.surface}
    >
      <AppText
        variant={hasEvents ? 'secondaryStrong' : 'captionStrong'}
        allowFontScaling={false}
        style={[hasEvents && styles.aboveBadge, category && styles.onFill]}
      >
        {count < 1000 ? count : t('map.thousands', { value: Math.floor(count / 1000) })}
      </AppText>
    </PinDisc>
  );
}

const styles = StyleSheet.create({
  aboveBadge: { marginBottom: SPACE.xs },
  onFill: { color: FIXED_COLORS.white },
});
