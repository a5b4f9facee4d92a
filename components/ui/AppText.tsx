import { type ReactNode, use } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Tone } from '@/theme/themes';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { FontScaleLimitContext } from './font-scale';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];
const HEADING_FONT_SCALE_LIMIT = 1.5;

export function AppText({
  variant = 'body',
  tone = 'text',
  style,
  'aria-live': liveRegion,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);
  const fontScaleLimit = use(FontScaleLimitContext);
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      // Unlike `View`, `Text` does not translate `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={
        isHeading ? Math.min(fontScaleLimit, HEADING_FONT_SCALE_LIMIT) : fontScaleLimit
      }
      style={[TEXT_VARIANTS[variant], { color: colors[tone] }, style]}
      {...props}
    />
  );
}
