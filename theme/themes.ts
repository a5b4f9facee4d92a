import type { EventType } from '@/domain/events/schemas';
import type { PlaceCategory } from '@/domain/places/schemas';

/** Colours that are the same in both themes, for pins, badges and text over photos. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#0B0B0B',
  now: '#D92D20',
  past: '#667085',
  position: '#0A7AFF',
  flame: '#FF9500',
  scrim: 'rgba(0, 0, 0, 0.45)',
} as const;

/** Fills behind a white icon. For text and icons on a surface use `theme.categories`. */
export const CATEGORY_FILLS: Record<PlaceCategory, string> = {
  vet: '#047857',
  groomer: '#BE185D',
  trainer: '#1D4ED8',
  park: '#4D7C0F',
  store: '#B45309',
  cafe: '#6D28D9',
  other: '#475467',
};

/** The hue behind each event type's illustration. */
export const EVENT_HUES: Record<EventType, string> = {
  meetup: '#F59E0B',
  walk: '#65A30D',
  adoption: '#F43F5E',
  class: '#3B82F6',
  contest: '#A855F7',
  other: '#14B8A6',
};

export const LIGHT_THEME = {
  scheme: 'light' as 'light' | 'dark',
  colors: {
    background: '#FFFFFF',
    surface: '#FFFFFF',
    fill: '#F4F4F4',
    divider: '#EAEAEA',
    outline: '#D6D6D6',
    text: '#0B0B0B',
    secondary: '#5C5C5C',
    action: '#0B0B0B',
    onAction: '#FFFFFF',
    positive: '#067647',
    caution: '#93370D',
    negative: '#B42318',
    positiveFill: '#E7F6EE',
    cautionFill: '#FEF3E2',
    negativeFill: '#FDECEA',
  },
  categories: CATEGORY_FILLS,
  map: { land: '#F0EFEA', park: '#CFE8C4', water: '#B5DAF5', road: '#FFFFFF' },
  shadows: {
    card: '0 2px 10px rgba(0, 0, 0, 0.06)',
    // A horizontal scroll view clips a shadow that is larger than its padding.
    chip: '0 1px 3px rgba(0, 0, 0, 0.1)',
    floating: '0 4px 18px rgba(0, 0, 0, 0.13)',
    pin: '0 1px 4px rgba(0, 0, 0, 0.3)',
  },
};

export type Theme = typeof LIGHT_THEME;

export const DARK_THEME: Theme = {
  scheme: 'dark',
  colors: {
    background: '#0B0B0B',
    surface: '#1A1A1A',
    fill: '#262626',
    divider: '#2E2E2E',
    outline: '#454545',
    text: '#F5F5F5',
    secondary: '#A8A8A8',
    action: '#F5F5F5',
    onAction: '#0B0B0B',
    positive: '#47CD89',
    caution: '#FDB022',
    negative: '#F97066',
    positiveFill: '#10291D',
    cautionFill: '#33250B',
    negativeFill: '#351614',
  },
  categories: {
    vet: '#34D399',
    groomer: '#F9A8D4',
    trainer: '#93C5FD',
    park: '#A3E635',
    store: '#FBBF24',
    cafe: '#C4B5FD',
    other: '#CBD5E1',
  },
  map: { land: '#1D1F21', park: '#1F3324', water: '#14283A', road: '#34373B' },
  shadows: {
    card: '0 2px 10px rgba(0, 0, 0, 0.3)',
    chip: '0 1px 3px rgba(0, 0, 0, 0.4)',
    floating: '0 4px 18px rgba(0, 0, 0, 0.55)',
    pin: '0 1px 4px rgba(0, 0, 0, 0.6)',
  },
};

export type Tone = 'text' | 'secondary' | 'onAction' | 'positive' | 'caution' | 'negative';

/** A translucent wash of a `#RRGGBB` colour, for the ground of an icon or illustration. */
export function getTint(color: string): string {
  return `${color}24`;
}
