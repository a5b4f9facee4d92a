import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  CopiedEventForm,
  EditedEventForm,
  NewEventForm,
  PlaceEventForm,
} from '@/components/hosting/EventFormLoaders';
import { MemberGate } from '@/components/ui/MemberGate';
import { coordinatesSchema } from '@/domain/geo/coordinates';
import { t } from '@/locales/translate';

type HostParams = Partial<Record<'eventId' | 'copyOf' | 'placeId' | 'lat' | 'lng', string>>;

function HostForm({ eventId, copyOf, placeId, lat, lng }: HostParams): ReactNode {
  if (eventId) return <EditedEventForm eventId={eventId} />;
  if (copyOf) return <CopiedEventForm eventId={copyOf} />;
  if (placeId) return <PlaceEventForm placeId={placeId} />;
  const position = coordinatesSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data;
  return <NewEventForm position={position ?? null} />;
}

export default function HostScreen(): ReactNode {
  const params = useLocalSearchParams<HostParams>();
  return (
    <MemberGate title={t('hostForm.guestTitle')} prompt={t('hostForm.signInPrompt')}>
      <HostForm {...params} />
    </MemberGate>
  );
}
