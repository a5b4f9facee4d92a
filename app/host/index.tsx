import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  CopiedEventForm,
  DraftLoader,
  EditedEventForm,
  NewEventForm,
  PlaceEventForm,
} from '@/components/hosting/EventFormLoaders';
import { MemberGate } from '@/components/ui/MemberGate';
import { coordinatesSchema } from '@/domain/geo/coordinates';
import { t } from '@/locales/translate';

type HostParams = Partial<Record<'eventId' | 'copyOf' | 'placeId' | 'lat' | 'lng', string>>;

function CreationForm({ copyOf, placeId, lat, lng }: HostParams): ReactNode {
  if (copyOf) return <CopiedEventForm eventId={copyOf} />;
  if (placeId) return <PlaceEventForm placeId={placeId} />;
  const position = coordinatesSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data;
  return <NewEventForm position={position ?? null} />;
}

export default function HostScreen(): ReactNode {
  const params = useLocalSearchParams<HostParams>();
  return (
    <MemberGate title={t('hostForm.guestTitle')} prompt={t('hostForm.signInPrompt')}>
      {params.eventId ? (
        <EditedEventForm eventId={params.eventId} />
      ) : (
        <DraftLoader>
          <CreationForm {...params} />
        </DraftLoader>
      )}
    </MemberGate>
  );
}
