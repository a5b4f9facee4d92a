import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MenuItem } from '@/hooks/core/menu-item';

import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(item => (
          <ListRow
            key={item.title}
            {...item}
            trailing={null}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
