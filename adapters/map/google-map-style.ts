import { memoize } from 'es-toolkit';
import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '@/theme/themes';

/** The muted base map on Android, without Google's business labels. */
export const getGoogleMapStyle = memoize(({ map, colors }: Theme): MapStyleElement[] => [
  { elementType: 'geometry', stylers: [{ color: map.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.secondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: map.land }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: map.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: map.road }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: map.water }] },
]);
