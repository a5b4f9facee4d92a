import { type ReactNode, type Ref, use } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/core/use-bottom-inset';
import { usePullToRefresh } from '@/hooks/core/use-pull-to-refresh';
import { SPACE } from '@/theme/tokens';

import { ActionBarHeightContext } from './ActionBar';

interface ScrollBodyProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Room below the focused field for its error. */
const FIELD_CLEARANCE = 56;

/** Padded, scrolling content that keeps the focused field above the keyboard and the action bar. */
export function ScrollBody({ ref, onRefresh, children }: ScrollBodyProps): ReactNode {
  const refreshProps = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomInset() + SPACE.xl;
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={use(ActionBarHeightContext) + FIELD_CLEARANCE}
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
