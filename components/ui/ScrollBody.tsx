import type { ReactNode, Ref } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/core/use-bottom-inset';
import { usePullToRefresh } from '@/hooks/core/use-pull-to-refresh';
import { SPACE } from '@/theme/tokens';

interface ScrollBodyProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Room above the keyboard for the action bar and for the focused field's error. */
export const KEYBOARD_CLEARANCE = 132;

/** Padded, scrolling content that keeps the focused field above the keyboard. */
export function ScrollBody({ ref, onRefresh, children }: ScrollBodyProps): ReactNode {
  const refreshProps = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomInset() + SPACE.xl;
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.edge, paddingTop: SPACE.md, paddingHorizontal: SPACE.edge },
});
