import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { EventType } from '@/domain/events/schemas';
import type { PlaceCategory, PlaceFeature } from '@/domain/places/schemas';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const EVENT_TYPE_ICONS: Record<EventType, IconName> = {
  meetup: 'paw',
  walk: 'walk',
  adoption: 'heart-outline',
  class: 'school-outline',
  contest: 'trophy-outline',
  other: 'party-popper',
};

export const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  vet: 'stethoscope',
  groomer: 'content-cut',
  trainer: 'whistle-outline',
  park: 'tree-outline',
  store: 'shopping-outline',
  cafe: 'coffee-outline',
  other: 'home-heart',
};

export const FEATURE_ICONS: Record<PlaceFeature, IconName> = {
  off_lead: 'dog-side',
  fenced: 'fence',
  water: 'water-outline',
  pets_inside: 'door-open',
  outdoor_seating: 'table-picnic',
  emergency_care: 'hospital-box-outline',
  cat_friendly: 'cat',
  lit: 'lightbulb-on-outline',
  step_free: 'wheelchair-accessibility',
  boarding: 'bed-outline',
  adoption: 'heart-outline',
};
