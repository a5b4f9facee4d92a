import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BAR_FONT_SCALE_LIMIT, FontScaleLimitContext } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/Icon';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

/** `action` precedes the explanation, so that it is in view on a small screen with large text. */
export function UrgentAdvice({ action }: { action?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.advice}>
      <FontScaleLimitContext value={BAR_FONT_SCALE_LIMIT}>
        <View style={styles.heading}>
          <Icon name="phone-alert" size={22} tone="negative" />
          <AppText variant="bodyStrong" tone="negative" style={styles.title}>
            {t('guide.urgentTitle')}
          </AppText>
        </View>
        {action}
      </FontScaleLimitContext>
      <AppText variant="secondary" tone="negative">
        {t('guide.urgentAdvice')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  advice: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.negativeFill,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
}));
