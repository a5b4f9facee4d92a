import type { ReactNode } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';

import { SuspensionBanner } from '@/components/profile/SuspensionBanner';
import { AppText } from '@/components/ui/AppText';
import { BAR_FONT_SCALE_LIMIT } from '@/components/ui/font-scale';
import { IconButton } from '@/components/ui/IconButton';
import { type Comment, MAX_COMMENT_LENGTH } from '@/domain/comments/schemas';
import { useCommentDraft } from '@/hooks/comments/use-comment-draft';
import { useDiscardGuard } from '@/hooks/core/use-discard-guard';
import { useIsOwnAccountSuspended } from '@/hooks/members/use-member';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { createStylesHook, useTheme } from '@/theme/use-theme';

const COUNTER_THRESHOLD = 50;

interface CommentComposerProps {
  eventId: string;
  listedComments: Comment[];
  autoFocus: boolean;
}

export function CommentComposer({
  eventId,
  listedComments,
  autoFocus,
}: CommentComposerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const draft = useCommentDraft(eventId, listedComments);
  const isSuspended = useIsOwnAccountSuspended();
  const remainingCount = MAX_COMMENT_LENGTH - draft.text.trim().length;
  const isTooLong = remainingCount < 0;
  useDiscardGuard(!draft.isEmpty);

  return (
    <>
      <SuspensionBanner />
      {remainingCount <= COUNTER_THRESHOLD && (
        <AppText variant="caption" tone={isTooLong ? 'negative' : 'secondary'} aria-live="polite">
          {isTooLong
            ? t('errors.text_too_long', { maxLength: MAX_COMMENT_LENGTH })
            : t('comments.remaining', { count: remainingCount })}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label={t('comments.inputLabel')}
          placeholder={t('comments.add')}
          placeholderTextColor={colors.secondary}
          value={draft.text}
          onChangeText={draft.setText}
          editable={!isSuspended}
          autoFocus={autoFocus && !isSuspended}
          multiline
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.input}
        />
        {draft.isPosting ? (
          <ActivityIndicator color={colors.text} style={styles.progress} />
        ) : (
          <IconButton
            variant="primary"
            icon="arrow-up"
            accessibilityLabel={t('comments.send')}
            isDisabled={draft.isEmpty || isTooLong || isSuspended}
            onPress={draft.post}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: 3 * SIZES.touchTarget,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
    color: colors.text,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  progress: { width: SIZES.touchTarget, height: SIZES.touchTarget },
}));
