import type { IconName } from '@/theme/icons';

/** An entry for `MenuButton`, whose own type hooks cannot import. */
export interface SafetyMenuItem {
  title: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}
