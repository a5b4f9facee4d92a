import { type ReactNode, useState } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_QUESTION_LENGTH } from '@/domain/guide/schemas';
import type { GuideThread } from '@/hooks/guide/use-guide-thread';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { createStylesHook, useTheme } from '@/theme/use-theme';

export function Composer({
  askQuestion,
  isAsking,
}: Pick<GuideThread, 'askQuestion' | 'isAsking'>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const question = text.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSend = question !== '' && !isTooLong && !isAsking;

  function sendQuestion(): void {
    if (!canSend) return;
    Keyboard.dismiss();
    askQuestion(question, () => setText(''));
  }

  return (
    <View style={styles.composer}>
      {isTooLong && (
        <AppText variant="caption" tone="negative" role="alert">
          {t('errors.text_too_long', { maxLength: MAX_QUESTION_LENGTH })}
        </AppText>
      )}
      <View style={styles.frame}>
        <TextInput
          aria-label={t('guide.placeholder')}
          placeholder={t('guide.placeholder')}
          placeholderTextColor={colors.secondary}
          value={text}
          onChangeText={setText}
          onSubmitEditing={sendQuestion}
          returnKeyType="send"
          maxFontSizeMultiplier={1.5}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          accessibilityLabel={t('guide.send')}
          isDisabled={!canSend}
          onPress={sendQuestion}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  composer: {
    gap: SPACE.xs,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
    paddingHorizontal: SPACE.edge,
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACE.md,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
}));
