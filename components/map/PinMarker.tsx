import { Image } from 'expo-image';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { arePinsEqual, getSharedCategory, isEvent, type Pin } from '@/domain/map/pins';
import { useAdapters } from '@/hooks/core/use-dependencies';
import type { TimeBadge } from '@/lib/format/event-time';
import { t } from '@/locales/translate';
import { CATEGORY_ICONS, EVENT_TYPE_ICONS } from '@/theme/icons';
import { CATEGORY_FILLS, FIXED_COLORS } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { ClusterDisc } from './ClusterDisc';
import { PinDisc } from './PinDisc';
import { TimeBadgeLabel } from './TimeBadgeLabel';

interface PinMarkerProps {
  pin: Pin;
  /** A prop, so that a tick of the clock renders only the markers whose badge changed. */
  badge: TimeBadge | null;
  isSelected: boolean;
  onPress: (pin: Pin) => void;
}

export const MARKER_Z_INDEXES = { place: 1, position: 2, event: 3 };
const DISC_SIZES = { event: 48, place: 32 };
const SELECTED_GROWTH = 10;

function getPinLabel({ firstItem, items, isCluster }: Pin, badge: TimeBadge | null): string {
  const count = items.length;
  const itemLabel = isEvent(firstItem)
    ? firstItem.title
    : `${firstItem.name}, ${t(`categories.${firstItem.category}`)}`;
  const parts = isCluster
    ? [t(isEvent(firstItem) ? 'map.eventCount' : 'map.placeCount', { count }), badge?.text]
    : [itemLabel, badge?.text, count > 1 && t('map.atThisSpot', { count })];
  return parts.filter(Boolean).join(', ');
}

function PinMarkerView({ pin, badge, isSelected, onPress }: PinMarkerProps): ReactNode {
  const { map } = useAdapters();
  const { colors } = useTheme();
  const [displayedUrl, setDisplayedUrl] = useState<string | null>(null);
  const { firstItem: item, items, isCluster } = pin;
  const count = items.length;
  const isEventAtOwnPlace = count === 2 && isEvent(item) && items[1]?.id === item.placeId;
  const label = getPinLabel(pin, badge);

  function renderDisc(): ReactNode {
    if (isCluster) return <ClusterDisc pin={pin} />;
    const size =
      (isEvent(item) ? DISC_SIZES.event : DISC_SIZES.place) + (isSelected ? SELECTED_GROWTH : 0);
    const icon = isEvent(item) ? EVENT_TYPE_ICONS[item.type] : CATEGORY_ICONS[item.category];
    const coverUrl = isEvent(item) ? item.coverThumbnailUrl : null;
    return (
      <PinDisc
        size={size}
        color={isEvent(item) ? FIXED_COLORS.black : CATEGORY_FILLS[item.category]}
        ringColor={isSelected ? colors.action : undefined}
      >
        <View style={badge && styles.raised}>
          <Icon name={icon} size={size / 2} color={FIXED_COLORS.white} />
        </View>
        {coverUrl && (
          <Image
            source={coverUrl}
            onDisplay={() => setDisplayedUrl(coverUrl)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </PinDisc>
    );
  }

  return (
    <map.Marker
      position={pin}
      zIndex={isEvent(item) ? MARKER_Z_INDEXES.event : MARKER_Z_INDEXES.place}
      appearanceKey={`${label}:${isSelected}:${isCluster && getSharedCategory(pin)}:${displayedUrl}`}
      accessibilityLabel={label}
      onPress={() => onPress(pin)}
    >
      <View collapsable={false} style={[styles.pin, !isSelected && styles.unselected]}>
        <View>
          {renderDisc()}
          {!isCluster && count > 1 && !isEventAtOwnPlace && (
            <View style={styles.countBubble}>
              <AppText variant="micro" allowFontScaling={false} style={styles.count}>
                {count}
              </AppText>
            </View>
          )}
        </View>
        {badge && <TimeBadgeLabel {...badge} />}
      </View>
    </map.Marker>
  );
}

export const PinMarker = memo(
  PinMarkerView,
  (a, b) =>
    a.isSelected === b.isSelected &&
    a.onPress === b.onPress &&
    arePinsEqual(a.pin, b.pin) &&
    a.badge?.text === b.badge?.text
);

const styles = StyleSheet.create({
  pin: { alignItems: 'center' },
  // iOS never shrinks a marker's frame, so both states have the same outer size.
  unselected: { padding: SELECTED_GROWTH / 2 },
  raised: { marginBottom: SPACE.xs },
  countBubble: {
    position: 'absolute',
    top: 2,
    right: 1,
    minWidth: 19,
    padding: 2,
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: FIXED_COLORS.past,
    backgroundColor: FIXED_COLORS.white,
  },
  count: { color: FIXED_COLORS.black },
});
