import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_COLORS } from '@/theme/themes';

import { type DeviceControls, DevMenuContent } from './DevMenuContent';

interface DevMenuProps {
  controls: DeviceControls;
  children: ReactNode;
}

/** Draws a handle above `children`, on the screen's left edge, that opens the dev menu. */
export function DevMenu({ controls, children }: DevMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {children}
      <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="wrench" size={12} color={FIXED_COLORS.white} />
      </Touchable>
      {isOpen && (
        <Sheet title="Dev menu" onClose={() => setIsOpen(false)}>
          <DevMenuContent controls={controls} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    left: 0,
    paddingVertical: 16,
    paddingHorizontal: 3,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
