import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EventTypePin } from '@/components/map/EventTypePin';
import { StaticMap } from '@/components/map/StaticMap';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import type { PetEvent } from '@/domain/events/schemas';
import { useEventLinks } from '@/hooks/events/use-event-links';
import { t } from '@/locales/translate';
import { RADII } from '@/theme/tokens';

export function EventMapSection({ event }: { event: PetEvent }): ReactNode {
  const { openDirections } = useEventLinks(event);
  const { placeId, lat, lng } = event;
  const placeAction = placeId
    ? { label: t('eventDetail.openPlace'), onPress: () => router.push(`/place/${placeId}`) }
    : undefined;

  return (
    <Section title={t('eventDetail.where')} action={placeAction}>
      <Touchable aria-label={t('eventDetail.mapLabel')} onPress={openDirections}>
        <StaticMap
          pins={[{ position: { lat, lng }, content: <EventTypePin type={event.type} /> }]}
          style={styles.map}
        />
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 160, borderRadius: RADII.card } });
