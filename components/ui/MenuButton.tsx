import { type ComponentProps, type ReactNode, useState } from 'react';

import type { MenuItem } from '@/hooks/core/menu-item';
import { t } from '@/locales/translate';

import { IconButton } from './IconButton';
import { MenuSheet } from './MenuSheet';

interface MenuButtonProps {
  /** What the menu acts on, such as an event's title. */
  title: string;
  items: MenuItem[];
  variant?: ComponentProps<typeof IconButton>['variant'];
}

/** The "more" button and its menu. It renders nothing without items. */
export function MenuButton({ title, items, variant }: MenuButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant={variant}
        accessibilityLabel={t('common.moreFor', { title })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
