// Each component loads the initial values for one entry point of the event form.
import { type ReactNode, useState } from 'react';

import { PinPickerScreen } from '@/components/map/PinPicker';
import { ErrorScreen, NotFoundScreen } from '@/components/ui/MessageScreen';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton } from '@/components/ui/Skeleton';
import type { PetEvent } from '@/domain/events/schemas';
import type { Coordinates } from '@/domain/geo/coordinates';
import {
  type EventFormValues,
  getCopyFormValues,
  getEditFormValues,
  getNewFormValues,
} from '@/domain/hosting/form';
import { canApplyAction } from '@/domain/hosting/transitions';
import { confirmAction } from '@/hooks/core/confirmation-store';
import { useNow } from '@/hooks/core/use-format-context';
import { useEvent } from '@/hooks/events/use-event';
import { useStoredDraft } from '@/hooks/hosting/draft-store';
import { useSearchCenter } from '@/hooks/location/use-search-center';
import { usePhoto } from '@/hooks/photos/use-photos';
import { usePlace } from '@/hooks/places/use-place';
import { useUserId } from '@/hooks/session/session-store';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';
import { RADII, SIZES } from '@/theme/tokens';

import { EventFormScreen, type EventFormScreenProps } from './EventFormScreen';

function FormSkeleton(): ReactNode {
  return (
    <Screen isDismissible>
      <ScrollBody>
        <Skeleton height={172} radius={RADII.card} />
        <Skeleton height={SIZES.button} radius={RADII.input} />
        <Skeleton height={80} radius={RADII.input} />
        <Skeleton height={SIZES.button} radius={RADII.input} />
      </ScrollBody>
    </Screen>
  );
}

/** For values from an earlier time, whose cover may have been rejected or deleted since. */
function ReusedValuesForm({ initialValues, ...props }: EventFormScreenProps): ReactNode {
  const { data: cover, isLoading, isFetched } = usePhoto(initialValues.coverPhotoId);
  if (isLoading && !isFetched) return <FormSkeleton />;

  const isCoverUnusable = cover === null || cover?.status === 'rejected';
  const coverPhotoId = isCoverUnusable ? null : initialValues.coverPhotoId;
  return <EventFormScreen {...props} initialValues={{ ...initialValues, coverPhotoId }} />;
}

interface DraftLoaderProps {
  editedEvent?: PetEvent | null;
  children: ReactNode;
}

/** Shows the member's stored draft instead of `children`, until they start over. */
export function DraftLoader({ editedEvent = null, children }: DraftLoaderProps): ReactNode {
  const { draft, discardDraft } = useStoredDraft(editedEvent);
  if (draft === undefined) return <FormSkeleton />;
  if (draft === null) return children;

  async function confirmStartOver(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('hostForm.startOverTitle'),
      message: t('hostForm.startOverMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) discardDraft();
  }

  return (
    <ReusedValuesForm
      initialValues={draft.values}
      editedEvent={editedEvent}
      restoredDraft={{ eventId: draft.eventId, onStartOver: confirmStartOver }}
    />
  );
}

/** Starts on the map, centred on `position` or else on the search centre. */
export function NewEventForm({ position }: { position: Coordinates | null }): ReactNode {
  const now = useNow();
  const searchCenter = useSearchCenter();
  const [initialValues, setInitialValues] = useState<EventFormValues | null>(null);
  if (initialValues) return <EventFormScreen initialValues={initialValues} />;

  const center = position ?? searchCenter;
  return (
    <PinPickerScreen
      key={center ? 'centered' : 'uncentered'}
      initialPosition={center}
      onConfirm={(pin, placeId) => setInitialValues(getNewFormValues(pin, placeId, now))}
      onClose={goBack}
    />
  );
}

export function PlaceEventForm({ placeId }: { placeId: string }): ReactNode {
  const now = useNow();
  const { data: place, isPending, isLoadingError, error, refetch } = usePlace(placeId);
  if (isPending) return <FormSkeleton />;
  if (isLoadingError) return <ErrorScreen error={error} onRetry={refetch} />;
  if (!place) return <NotFoundScreen />;
  return <EventFormScreen initialValues={getNewFormValues(place, place.id, now)} />;
}

export function CopiedEventForm({ eventId }: { eventId: string }): ReactNode {
  const now = useNow();
  const userId = useUserId();
  const { data: event, isPending, isLoadingError, error, refetch } = useEvent(eventId);
  if (isPending) return <FormSkeleton />;
  if (isLoadingError) return <ErrorScreen error={error} onRetry={refetch} />;
  if (event?.hostId !== userId) return <NotFoundScreen />;
  return <ReusedValuesForm initialValues={getCopyFormValues(event, now)} />;
}

export function EditedEventForm({ eventId }: { eventId: string }): ReactNode {
  const now = useNow();
  const userId = useUserId();
  const {
    data: event,
    isPending,
    isLoadingError,
    error,
    refetch,
  } = useEvent(eventId, { isLive: true });
  if (isPending) return <FormSkeleton />;
  if (isLoadingError) return <ErrorScreen error={error} onRetry={refetch} />;
  if (event?.hostId !== userId || !canApplyAction(event, 'edit', now)) {
    return (
      <NotFoundScreen
        title={t('hostForm.unavailableTitle')}
        message={t('hostForm.unavailableMessage')}
      />
    );
  }
  return (
    <DraftLoader editedEvent={event}>
      <EventFormScreen initialValues={getEditFormValues(event)} editedEvent={event} />
    </DraftLoader>
  );
}
