import { type ReactNode, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/locales/translate';
import { FIXED_COLORS } from '@/theme/themes';
import { MOTION_MS, RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { AppText } from './AppText';
import { BAR_FONT_SCALE_LIMIT, FontScaleLimitContext } from './font-scale';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes the whole height and leaves scrolling to its child, for a search with results. */
  isFullHeight?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A modal panel from the bottom edge; render it while it is open. Unlike a native modal it lets
 * toasts and a second sheet show above it. Put a text input last, and keep its state in a child
 * component: the children render at the root, so the cursor would lag a render behind.
 */
export function Sheet({ title, onClose, isFullHeight, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACE.lg);
  const scrollRef = useRef<ScrollView>(null);

  // iOS does not keep the focused field in view when the keyboard shortens the content.
  function revealLastField(): void {
    if (KeyboardController.isVisible()) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View entering={FadeIn.duration(MOTION_MS.fast)} style={styles.scrim}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACE.lg - paddingBottom}
        style={[styles.frame, { paddingTop: insets.top + SPACE.md }]}
      >
        <Animated.View
          entering={FadeInDown.duration(MOTION_MS.normal)}
          style={[styles.panel, isFullHeight && styles.fullHeight, { paddingBottom }]}
        >
          <View style={styles.header}>
            <AppText
              variant="heading"
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
          </View>
          {isFullHeight ? (
            <View style={[styles.content, styles.fullHeight]}>{children}</View>
          ) : (
            <ScrollView
              ref={scrollRef}
              onLayout={revealLastField}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <View style={styles.footer}>
              <FontScaleLimitContext value={BAR_FONT_SCALE_LIMIT}>{footer}</FontScaleLimitContext>
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: FIXED_COLORS.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.edge,
    paddingRight: SPACE.sm,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: SPACE.sm },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.edge },
  footer: { gap: SPACE.sm, paddingTop: SPACE.edge, paddingHorizontal: SPACE.edge },
}));
