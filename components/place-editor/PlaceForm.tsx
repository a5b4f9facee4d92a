import { useNavigation } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { PlaceDraft } from '@/domain/places/draft';
import {
  type PlaceFormOutput,
  placeFormSchema,
  type PlaceFormValues,
  type PlaceSubmission,
  toPlaceFormValues,
  toPlaceSubmission,
} from '@/domain/places/form';
import { isEmptyCorrection } from '@/domain/places/suggestion';
import { useDiscardGuard } from '@/hooks/core/use-discard-guard';
import { useZodForm } from '@/hooks/core/use-zod-form';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';

import { IdentityFields } from './IdentityFields';
import { OptionalFields } from './OptionalFields';

interface PlaceFormProps<Output> {
  title: string;
  submitLabel: string;
  /** Null for a new place. Only its first value is used. */
  draft: PlaceDraft | null;
  /** Prefills the form for a new place. */
  initialValues?: Partial<PlaceFormValues>;
  /** A member's form, which explains the moderation and takes a note. */
  isSuggestion?: boolean;
  /** Resolves with undefined when saving failed. */
  onSubmit: (submission: PlaceSubmission) => Promise<{ output: Output } | undefined>;
  onSaved?: (output: Output) => void;
}

export function PlaceForm<Output>({
  title,
  submitLabel,
  draft,
  initialValues,
  isSuggestion = false,
  onSubmit,
  onSaved = goBack,
}: PlaceFormProps<Output>): ReactNode {
  const navigation = useNavigation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [initialDraft] = useState(draft);
  const { control, handleSubmit, setError, formState } = useZodForm(placeFormSchema, {
    ...toPlaceFormValues(initialDraft),
    ...initialValues,
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  async function submitValues(values: PlaceFormOutput): Promise<void> {
    const submission = toPlaceSubmission(initialDraft, values);
    if (isSuggestion && isEmptyCorrection(submission)) {
      setError('note', { message: t('errors.empty_correction') }, { shouldFocus: true });
      return;
    }
    const result = await onSubmit(submission);
    if (!result) return;
    markSaved();
    // The member can leave while the request runs.
    if (navigation.isFocused()) onSaved(result.output);
  }

  // These controls cannot take the focus, which is what scrolls a text field into view.
  function scrollToErrors({ category, pin }: FieldErrors): void {
    if (category ?? pin) scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      isDismissible
      title={title}
      footer={
        <Button
          label={submitLabel}
          isBusy={formState.isSubmitting}
          onPress={() => handleSubmit(submitValues, scrollToErrors)()}
        />
      }
    >
      <ScrollBody ref={scrollRef}>
        {isSuggestion && (
          <AppText variant="secondary" tone="secondary">
            {t(initialDraft ? 'placeEditor.correctionIntro' : 'placeEditor.suggestIntro')}
          </AppText>
        )}
        <IdentityFields control={control} />
        <OptionalFields control={control} />
        {isSuggestion && (
          <FormTextField
            control={control}
            name="note"
            multiline
            label={t('placeEditor.note')}
            placeholder={initialDraft ? t('placeEditor.correctionNotePlaceholder') : undefined}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
