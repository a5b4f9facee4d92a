import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PetAvatar } from '@/components/pets/PetAvatar';
import { MemberRow } from '@/components/profile/MemberRow';
import type { Rsvp } from '@/domain/rsvps/schemas';
import { useRsvpPets } from '@/hooks/rsvps/use-rsvp-pets';
import { formatCompanions } from '@/lib/format/pet-names';
import { SPACE } from '@/theme/tokens';

const MAX_PET_AVATAR_COUNT = 2;

export function AttendeeRow({ rsvp }: { rsvp: Rsvp }): ReactNode {
  const pets = useRsvpPets(rsvp);
  return (
    <MemberRow
      userId={rsvp.userId}
      subtitle={formatCompanions(pets)}
      trailing={
        <View style={styles.pets}>
          {pets.slice(0, MAX_PET_AVATAR_COUNT).map(pet => (
            <PetAvatar key={pet.id} pet={pet} size={36} />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ pets: { flexDirection: 'row', gap: SPACE.xs } });
