import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';
import { SIZES, SPACE } from '@/theme/tokens';

import { AppText } from './AppText';
import { BAR_FONT_SCALE_LIMIT } from './font-scale';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  /** Shows a cross instead of the back arrow, for a form. */
  isDismissible?: boolean;
  onBack?: () => void;
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  isDismissible = false,
  onBack = goBack,
  headerAction,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton
        icon={isDismissible ? 'close' : 'chevron-left'}
        accessibilityLabel={t(isDismissible ? 'common.close' : 'common.back')}
        onPress={onBack}
      />
      <AppText
        variant="bodyStrong"
        role={title ? 'heading' : undefined}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: SIZES.touchTarget },
});
