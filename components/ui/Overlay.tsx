import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  useIsOverlaySuspended,
  useOverlayRegistration,
  useTopOverlayId,
} from '@/hooks/core/overlay-store';
import { useBackHandler } from '@/hooks/core/use-back-handler';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer over the whole app; render it while it is open. Its children render at the root. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const overlayId = useId();
  const isTop = useTopOverlayId() === overlayId;
  // A link or a notification can open another screen above the one that renders this overlay.
  const isScreenFocused = useIsFocused();
  const isSuspended = useIsOverlaySuspended(overlayId);
  const isVisible = isScreenFocused && !isSuspended;
  useOverlayRegistration(overlayId, isScreenFocused);
  useBackHandler(isVisible, onClose);
  // A covered field would keep the keyboard. The children mount later, so `autoFocus` still works.
  useLayoutEffect(() => Keyboard.dismiss(), [isVisible]);

  return (
    <Portal>
      <View
        // The portal host renders its nodes as an array and adds no keys.
        key={overlayId}
        role="dialog"
        aria-label={label}
        // `View` ignores `aria-modal` on both platforms.
        accessibilityViewIsModal={isTop}
        importantForAccessibility={isTop ? 'auto' : 'no-hide-descendants'}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
