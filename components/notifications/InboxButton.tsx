import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useUnreadEntries } from '@/hooks/notifications/use-inbox';
import { useMemberAction } from '@/hooks/session/use-member-action';
import { t } from '@/locales/translate';
import { FIXED_COLORS } from '@/theme/themes';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

const BUTTON_SIZE = 48;
const DOT_SIZE = 12;

export function InboxButton(): ReactNode {
  const styles = useStyles();
  const hasUnreadEntries = useUnreadEntries().length > 0;
  const openInbox = useMemberAction(t('inbox.signInPrompt'), () => router.push('/inbox'));

  return (
    <View style={styles.size}>
      <IconButton
        icon="bell-outline"
        variant="floating"
        accessibilityLabel={t(hasUnreadEntries ? 'inbox.unreadLabel' : 'inbox.title')}
        onPress={openInbox}
        style={styles.size}
      />
      {hasUnreadEntries && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  size: { width: BUTTON_SIZE, height: BUTTON_SIZE },
  dot: {
    position: 'absolute',
    top: DOT_SIZE - 2,
    right: DOT_SIZE - 1,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: FIXED_COLORS.now,
    pointerEvents: 'none',
  },
}));
