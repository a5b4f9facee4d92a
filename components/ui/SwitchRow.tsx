import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import type { IconName } from '@/theme/icons';
import { FIXED_COLORS } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // `Switch` does not translate `aria-label`.
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.positive }}
          thumbColor={FIXED_COLORS.white}
        />
      }
    />
  );
}
