import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { type LocalTime, toLocalTime } from '@/domain/time/local-time';
import {
  createWalkFormSchema,
  getDefaultStart,
  toFormValues,
  type WalkFields,
  type WalkFormValues,
} from '@/domain/walks/form';
import { type Walk, walkSchema } from '@/domain/walks/schemas';
import { createId } from '@/lib/ids';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';

import { enqueueChange } from './queue-store';
import { useJournal } from './use-journal';
import { useDefaultPetIds } from './use-walk-pets';
import { useAction } from '../core/use-action';
import { useAdapters } from '../core/use-dependencies';
import { useDiscardGuard } from '../core/use-discard-guard';
import { useFormatContext } from '../core/use-format-context';
import { useZodForm } from '../core/use-zod-form';

interface WalkForm {
  form: UseFormReturn<WalkFormValues, unknown, WalkFields>;
  /** The start that applies until the member picks one. */
  defaultStart: LocalTime;
  submit: () => void;
  isSaving: boolean;
}

/** Edits `original`, or adds a walk without it. */
export function useWalkForm(userId: string, original?: Walk): WalkForm {
  const { clock } = useAdapters();
  const { timeZone, usesMiles } = useFormatContext();
  const [id] = useState(() => original?.id ?? createId());
  const defaultPetIds = useDefaultPetIds(useJournal().walks.items[0]);
  const context = { timeZone, usesMiles, original, getNow: clock.getNow };
  const form = useZodForm(
    createWalkFormSchema(context),
    original
      ? toFormValues(original, usesMiles)
      : { minutes: '', distance: '', start: null, petIds: defaultPetIds }
  );
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const minutes = useWatch({ control: form.control, name: 'minutes' });

  async function saveWalk(fields: WalkFields): Promise<void> {
    // Parsing drops the journal's additional fields.
    const syncedWalk = original ? walkSchema.parse(original) : null;
    await enqueueChange({ walk: { id, userId, ...fields }, isDeleted: false, syncedWalk });
    markSaved();
    goBack();
    showToast(t('walkForm.saved'));
  }
  const save = useAction({ isLocal: true, perform: saveWalk });

  return {
    form,
    defaultStart: toLocalTime(getDefaultStart(minutes, context), timeZone),
    submit: () => void form.handleSubmit(save.run)(),
    isSaving: save.isPending,
  };
}
