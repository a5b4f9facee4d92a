import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { RADII, SIZES, SPACE } from '@/theme/tokens';

import { AppText } from './AppText';
import { useTextWidth } from './font-scale';
import { Icon } from './Icon';
import { type StatusTone, useStatusFill } from './Tag';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: StatusTone;
  action?: { label: string; onPress: () => void };
}

const FONT_SCALE_LIMIT = 1.5;
/** Below its `useTextWidth`, the action moves under the message. */
const MIN_SINGLE_ROW_WIDTHS = { shortMessage: 280, longMessage: 340 };
const MAX_SHORT_MESSAGE_LENGTH = 60;

export function Banner({ icon, message, tone = 'caution', action }: BannerProps): ReactNode {
  const messageKind = message.length > MAX_SHORT_MESSAGE_LENGTH ? 'longMessage' : 'shortMessage';
  const isStacked = useTextWidth() < MIN_SINGLE_ROW_WIDTHS[messageKind];
  const textProps = { tone, maxFontSizeMultiplier: FONT_SCALE_LIMIT };
  return (
    <View role="status" style={[styles.banner, { backgroundColor: useStatusFill(tone) }]}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={[styles.content, !isStacked && styles.row]}>
        <AppText
          variant="secondary"
          {...textProps}
          style={[styles.message, !isStacked && styles.rowMessage]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={[styles.action, isStacked ? styles.stackedAction : styles.rowAction]}
          >
            <AppText variant="secondaryStrong" {...textProps} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
  },
  content: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { paddingVertical: SPACE.md },
  rowMessage: { flex: 1 },
  action: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  rowAction: { maxWidth: '40%' },
  stackedAction: { marginTop: -SPACE.md },
  actionLabel: { textDecorationLine: 'underline' },
});
