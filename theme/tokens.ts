import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;

export const RADII = { input: 16, card: 24, sheet: 28, tabBar: 32, pill: 999 } as const;

export const SIZES = { touchTarget: 44, button: 52, tabBar: 68 } as const;

export const MOTION_MS = { fast: 150, normal: 220, slow: 280 } as const;

export const TEXT_VARIANTS = {
  display: { fontSize: 34, lineHeight: 41, fontWeight: '600', letterSpacing: -0.6 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '600', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '600', letterSpacing: -0.4 },
  body: { fontSize: 17, lineHeight: 24, letterSpacing: -0.3 },
  bodyStrong: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.3 },
  secondary: { fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  secondaryStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: -0.2 },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600', letterSpacing: -0.1 },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
