import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  CopiedEventForm,
  EditedEventForm,
  NewEventForm,
  PlaceEventForm,
} from '@/components/hosting/EventFormLoaders';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { coordinatesSchema } from '@/domain/geo/coordinates';
import { openSignIn, useIsMember } from '@/hooks/session/use-member-action';
import { t } from '@/lib/i18n';

type HostParams = Partial<Record<'eventId' | 'copyOf' | 'placeId' | 'lat' | 'lng', string>>;

export default function HostScreen(): ReactNode {
  const { eventId, copyOf, placeId, lat, lng } = useLocalSearchParams<HostParams>();
  const isMember = useIsMember();

  if (!isMember) {
    return (
      <Screen isDismissible title={t('hostForm.createTitle')}>
        <ScrollBody>
          <EmptyState
            illustration="party-popper"
            title={t('hostForm.guestTitle')}
            message={t('hostForm.guestMessage')}
            action={{
              label: t('common.signIn'),
              onPress: () => openSignIn(t('hostForm.signInPrompt')),
            }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  if (eventId) return <EditedEventForm eventId={eventId} />;
  if (copyOf) return <CopiedEventForm eventId={copyOf} />;
  if (placeId) return <PlaceEventForm placeId={placeId} />;
  const position = coordinatesSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data;
  return <NewEventForm position={position ?? null} />;
}
