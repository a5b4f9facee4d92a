import { type ReactNode, useRef, useState } from 'react';
import { Controller, type FieldErrors, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PhotoField } from '@/components/photos/PhotoField';
import { SuspensionBanner } from '@/components/profile/SuspensionBanner';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { EventType, PetEvent } from '@/domain/events/schemas';
import { isReschedule } from '@/domain/hosting/changes';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_MEETING_POINT_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/domain/hosting/draft';
import type { EventFormValues } from '@/domain/hosting/form';
import { isRejectedWithSeries } from '@/domain/hosting/resubmission';
import { type EventForm, useEventForm } from '@/hooks/hosting/use-event-form';
import { useRejectionReason } from '@/hooks/hosting/use-rejection-reason';
import { t } from '@/locales/translate';
import { EVENT_TYPE_ICONS } from '@/theme/icons';
import { SPACE } from '@/theme/tokens';

import { PinField } from './PinField';
import { SCHEDULE_FIELDS, ScheduleFields } from './ScheduleFields';

/** This order fills two lines on most phones. */
const TYPE_CHIP_ORDER: EventType[] = ['meetup', 'walk', 'class', 'adoption', 'contest', 'other'];

export interface EventFormScreenProps {
  initialValues: EventFormValues;
  editedEvent?: PetEvent | null;
  /** Set when `initialValues` are a draft from before the app closed. */
  restoredDraft?: { eventId: string; onStartOver: () => void };
}

function ScreeningNote({
  form,
  editedEvent,
}: {
  form: EventForm;
  editedEvent: PetEvent | null;
}): ReactNode {
  const [pin, start, end] = useWatch({ control: form.control, name: ['pin', 'start', 'end'] });
  const isLive = editedEvent?.status === 'live';
  const isLeavingMap = isLive && isReschedule(editedEvent, { pin, start, end });
  const liveNote = isLeavingMap ? 'hostForm.rescreeningNote' : 'hostForm.staysLiveNote';
  return (
    <AppText variant="caption" tone={isLeavingMap ? 'caution' : 'secondary'} style={styles.note}>
      {t(isLive ? liveNote : 'hostForm.screeningNote')}
    </AppText>
  );
}

function TypeField({ form }: { form: EventForm }): ReactNode {
  const selectedType = useWatch({ control: form.control, name: 'type' });
  return (
    <Field label={t('hostForm.type')}>
      <ChipGroup>
        {TYPE_CHIP_ORDER.map(type => (
          <Chip
            key={type}
            icon={type === 'other' ? undefined : EVENT_TYPE_ICONS[type]}
            label={t(`eventTypes.${type}`)}
            isSelected={type === selectedType}
            onPress={() => form.setValue('type', type, { shouldDirty: true })}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

function getSubmitLabel(editedEvent: PetEvent | null): string {
  if (!editedEvent) return t('hostForm.submit');
  return t(editedEvent.status === 'rejected' ? 'hostForm.resubmit' : 'hostForm.save');
}

export function EventFormScreen({
  initialValues,
  editedEvent = null,
  restoredDraft,
}: EventFormScreenProps): ReactNode {
  const { form, eventId, isSubmitting, setHasFailedUpload, submitValues } = useEventForm(
    initialValues,
    editedEvent,
    restoredDraft?.eventId
  );
  const { control } = form;
  const rejectionReason = useRejectionReason(editedEvent);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [scheduleOffset, setScheduleOffset] = useState(0);
  const [isUploading, setIsUploading] = useState(false);

  // The form focuses an invalid text field itself, but a picker cannot take focus.
  function revealScheduleError(errors: FieldErrors<EventFormValues>): void {
    if (errors.title || !SCHEDULE_FIELDS.some(field => errors[field])) return;
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: scheduleOffset - SPACE.edge });
  }

  function submitForm(): void {
    void form.handleSubmit(submitValues, revealScheduleError)();
  }

  return (
    <Screen
      isDismissible
      title={t(editedEvent ? 'hostForm.editTitle' : 'hostForm.createTitle')}
      footer={
        <>
          <ScreeningNote form={form} editedEvent={editedEvent} />
          <Button
            label={getSubmitLabel(editedEvent)}
            isBusy={isSubmitting}
            isDisabled={isUploading}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollBody ref={scrollRef}>
        <SuspensionBanner />
        {restoredDraft && (
          <Banner
            icon="history"
            tone="text"
            message={t('hostForm.draftRestored')}
            action={{ label: t('hostForm.startOver'), onPress: restoredDraft.onStartOver }}
          />
        )}
        {editedEvent?.status === 'rejected' && rejectionReason !== null && (
          <Banner
            icon="alert-circle-outline"
            tone="negative"
            message={t('hostForm.rejectionNote', { reason: rejectionReason })}
          />
        )}
        {editedEvent?.seriesId && (
          <Banner
            icon="repeat"
            tone="text"
            message={t(
              isRejectedWithSeries(editedEvent)
                ? 'hostForm.seriesResubmitNote'
                : 'hostForm.seriesNote'
            )}
          />
        )}
        <PinField form={form} />
        <FormTextField
          control={control}
          name="title"
          label={t('hostForm.title')}
          placeholder={t('hostForm.titlePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
        />
        <TypeField form={form} />
        <View
          style={styles.schedule}
          onLayout={({ nativeEvent }) => setScheduleOffset(nativeEvent.layout.y)}
        >
          <ScheduleFields form={form} canRepeat={!editedEvent} />
        </View>
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t('hostForm.description')}
          placeholder={t('hostForm.descriptionPlaceholder')}
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
        <FormTextField
          control={control}
          name="meetingPoint"
          label={t('hostForm.meetingPoint')}
          placeholder={t('hostForm.meetingPointPlaceholder')}
          maxLength={MAX_MEETING_POINT_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('capacity')}
        />
        <FormTextField
          control={control}
          name="capacity"
          label={t('hostForm.capacity')}
          placeholder={t('hostForm.capacityPlaceholder')}
          hint={t('hostForm.capacityHint')}
          inputMode="numeric"
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="coverPhotoId"
          render={({ field }) => (
            <PhotoField
              label={t('hostForm.cover')}
              context="event"
              contextId={eventId}
              maxCount={1}
              photoIds={field.value ? [field.value] : []}
              onChange={([photoId = null]) => field.onChange(photoId)}
              onBusyChange={setIsUploading}
              onFailureChange={setHasFailedUpload}
            />
          )}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: SPACE.md },
  note: { textAlign: 'center' },
});
