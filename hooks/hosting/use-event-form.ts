import { cloneDeep, isEqual } from 'es-toolkit';
import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { PetEvent } from '@/domain/events/schemas';
import { isReschedule } from '@/domain/hosting/changes';
import { createEventFormSchema, type EventFormValues, toEventDraft } from '@/domain/hosting/form';
import { createId } from '@/lib/ids';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { createEvent, updateEvent } from '@/services/hosting';

import { deleteDraft, saveDraft, useDraftKey } from './draft-store';
import { confirmAction } from '../core/confirmation-store';
import { useAction } from '../core/use-action';
import { useAdapters, useFirebase } from '../core/use-dependencies';
import { useDiscardGuard } from '../core/use-discard-guard';
import { useZodForm } from '../core/use-zod-form';
import { confirmDroppingUploads } from '../photos/confirm-dropping-uploads';

export type EventForm = UseFormReturn<EventFormValues, unknown, EventFormValues>;

interface EventFormState {
  form: EventForm;
  /** Made once for a new event, so that a retry cannot create a second one. */
  eventId: string;
  isSubmitting: boolean;
  setHasFailedUpload: (hasFailedUpload: boolean) => void;
  submitValues: (values: EventFormValues) => Promise<void>;
}

function needsRescreening(editedEvent: PetEvent | null, values: EventFormValues): boolean {
  return editedEvent?.status === 'live' && isReschedule(editedEvent, values);
}

function confirmRescreening(): Promise<boolean> {
  return confirmAction({
    title: t('hostForm.rescreeningTitle'),
    message: t('hostForm.rescreeningMessage'),
    confirmLabel: t('hostForm.rescreeningConfirm'),
    cancelLabel: t('common.keepEditing'),
  });
}

/** Stores the values while they differ from the saved ones, so that they outlast the app. */
function useDraftStorage(form: EventForm, key: string, eventId: string, isRestored: boolean): void {
  useEffect(() => {
    let previousValues = cloneDeep(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        // The form also calls this without a change, which must not restore a deleted draft.
        if (isEqual(values, previousValues)) return;
        previousValues = cloneDeep(values);
        const hasChanges = isRestored || !isEqual(values, form.formState.defaultValues);
        if (hasChanges) saveDraft(key, { eventId, values: previousValues });
        else deleteDraft(key);
      },
    });
  }, [form, key, eventId, isRestored]);
}

/** A null `editedEvent` creates an event. `restoredEventId` is that of a restored draft. */
export function useEventForm(
  initialValues: EventFormValues,
  editedEvent: PetEvent | null,
  restoredEventId?: string
): EventFormState {
  const firebase = useFirebase();
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const [eventId] = useState(() => editedEvent?.id ?? restoredEventId ?? createId());
  const [hasFailedUpload, setHasFailedUpload] = useState(false);
  const form = useZodForm(createEventFormSchema(editedEvent, clock.getNow), initialValues);
  const draftKey = useDraftKey(editedEvent);
  const isRestored = restoredEventId !== undefined;
  useDraftStorage(form, draftKey, eventId, isRestored);
  const markSaved = useDiscardGuard(form.formState.isDirty || isRestored, () =>
    deleteDraft(draftKey)
  );

  const submission = useAction({
    async perform(values: EventFormValues) {
      const draft = toEventDraft(values);
      if (editedEvent) return updateEvent(firebase, { eventId, draft });
      await createEvent(firebase, { eventId, draft, occurrenceCount: values.occurrenceCount });
      return 'pending';
    },
    invalidates: [['events']],
    onSuccess(status) {
      showToast(t(status === 'pending' ? 'hostForm.submitted' : 'hostForm.saved'));
      markSaved();
      deleteDraft(draftKey);
      // The member can leave while the request runs.
      if (!navigation.isFocused()) return;
      if (editedEvent) goBack();
      else router.replace(`/event/${eventId}`);
    },
  });

  async function submitValues(values: EventFormValues): Promise<void> {
    Keyboard.dismiss();
    if (hasFailedUpload && !(await confirmDroppingUploads())) return;
    if (needsRescreening(editedEvent, values) && !(await confirmRescreening())) return;
    await submission.run(values);
  }

  return { form, eventId, isSubmitting: submission.isPending, setHasFailedUpload, submitValues };
}
