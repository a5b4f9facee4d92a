import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

export function QuestionBubble({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      <AppText>{text}</AppText>
    </View>
  );
}

export function GuideLine({ text, isMuted }: { text: string; isMuted?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.avatar}>
        <Icon name="compass" size={18} tone="onAction" />
      </View>
      <AppText tone={isMuted ? 'secondary' : 'text'} aria-live="polite" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 9,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.text,
  },
  line: { flexDirection: 'row', gap: 10 },
  avatar: {
    width: 30,
    height: 30,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.action,
  },
  text: { flex: 1, paddingTop: 2 },
}));
