import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PlaceThumbnail } from '@/components/places/PlaceThumbnail';
import { SuspensionBanner } from '@/components/profile/SuspensionBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Place } from '@/domain/places/schemas';
import { MAX_REVIEW_LENGTH, type ReviewDraft, reviewDraftSchema } from '@/domain/reviews/schemas';
import { useCloseScreen } from '@/hooks/core/use-close-screen';
import { useDiscardGuard } from '@/hooks/core/use-discard-guard';
import { useZodForm } from '@/hooks/core/use-zod-form';
import { useIsOwnAccountSuspended } from '@/hooks/members/use-member';
import { useSaveReview } from '@/hooks/reviews/use-review-actions';
import { joinFacts } from '@/lib/format/text';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { SIZES, SPACE } from '@/theme/tokens';

import { StarPicker } from './StarPicker';

interface ReviewFormProps {
  place: Place;
  initialDraft: ReviewDraft;
  isEdit: boolean;
}

const RATING_WORDS = ['none', 'poor', 'fair', 'okay', 'good', 'great'] as const;

export function ReviewForm({ place, initialDraft, isEdit }: ReviewFormProps): ReactNode {
  const { control, handleSubmit, formState } = useZodForm(reviewDraftSchema, initialDraft);
  const stars = useController({ control, name: 'stars' });
  const text = useWatch({ control, name: 'text' });
  const closeScreen = useCloseScreen();
  const markSaved = useDiscardGuard(formState.isDirty);
  const save = useSaveReview(place);
  const isSuspended = useIsOwnAccountSuspended();
  const starsError = stars.fieldState.error?.message;

  const submitForm = handleSubmit(async draft => {
    if (!(await save.run(draft))) return;
    showToast(t(isEdit ? 'reviews.updated' : 'reviews.posted'));
    markSaved();
    closeScreen();
  });

  return (
    <Screen
      isDismissible
      title={t(isEdit ? 'reviews.edit' : 'reviews.write')}
      footer={
        <Button
          label={t(isEdit ? 'common.save' : 'reviews.post')}
          isDisabled={isSuspended}
          isBusy={save.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        <SuspensionBanner />
        <ListRow
          leading={<PlaceThumbnail place={place} size={SIZES.button} />}
          title={place.name}
          subtitle={joinFacts(t(`categories.${place.category}`), place.address)}
        />
        <View style={styles.rating}>
          <StarPicker value={stars.field.value} onChange={stars.field.onChange} />
          <AppText
            variant="secondaryStrong"
            tone={starsError ? 'negative' : 'secondary'}
            role={starsError ? 'alert' : undefined}
          >
            {starsError ?? t(`reviews.ratingWords.${RATING_WORDS[stars.field.value] ?? 'none'}`)}
          </AppText>
        </View>
        <FormTextField
          control={control}
          name="text"
          multiline
          label={t('reviews.textLabel')}
          placeholder={t('reviews.textPlaceholder')}
          hint={t('reviews.textLength', { length: text.length, maxLength: MAX_REVIEW_LENGTH })}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ rating: { alignItems: 'center', gap: SPACE.xs } });
