import { PortalHost } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTopOverlayId } from '@/hooks/core/overlay-store';

/** Draws each `Overlay` above `children`, which TalkBack must skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useTopOverlayId() !== undefined;
  return (
    <>
      <View
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        // Flattening would move every screen to another native parent when `isCovered` changes.
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      <PortalHost name="root" />
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
