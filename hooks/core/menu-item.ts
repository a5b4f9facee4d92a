import type { IconName } from '@/theme/icons';

/** An entry of a `MenuButton` or a `MenuSheet`. */
export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}
