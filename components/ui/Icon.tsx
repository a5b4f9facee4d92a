import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`, for a category's colour. */
  color?: string;
}

export function Icon({ name, size = 22, tone = 'text', color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons name={name} size={size} color={color ?? colors[tone]} aria-hidden />
  );
}
