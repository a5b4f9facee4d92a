import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { usePets } from '@/hooks/pets/use-pets';
import { useUserId } from '@/hooks/session/session-store';
import { openSignIn, usePostAction } from '@/hooks/session/use-member-action';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { PET_PICTURE_SIZE } from './PetCard';
import { PetCards } from './PetCards';

function FirstPetCard({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Card style={styles.firstPet}>
      <ListRow
        leading={<Illustration name="dog-face" size={52} />}
        title={t('pets.addFirst')}
        subtitle={t('pets.addFirstMessage')}
        accessibilityLabel={t('pets.add')}
        onPress={onPress}
      />
    </Card>
  );
}

export function PetsSection({ ownerId }: { ownerId: string }): ReactNode {
  const userId = useUserId();
  const pets = usePets(ownerId);
  const isOwn = userId === ownerId;
  const openPetForm = usePostAction(t('pets.signInMessage'), () => router.push('/pet/new'));
  const addAction = { label: t('pets.add'), onPress: openPetForm };
  const emptyState = isOwn ? (
    <FirstPetCard onPress={openPetForm} />
  ) : (
    <ListRow icon="paw-outline" title={t('pets.none')} subtitle={t('pets.noneDetail')} />
  );

  return (
    <Section
      title={t(isOwn ? 'pets.ownTitle' : 'pets.title')}
      action={isOwn && pets.items.length > 0 ? addAction : undefined}
    >
      {userId ? (
        <SectionListBody list={pets} skeletonSize={PET_PICTURE_SIZE} emptyState={emptyState}>
          <PetCards pets={pets.items} onEndReached={pets.fetchNextPage} />
        </SectionListBody>
      ) : (
        <ListRow
          icon="paw"
          title={t('pets.signInTitle')}
          subtitle={t('pets.signInMessage')}
          onPress={() => openSignIn(t('pets.signInMessage'))}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  firstPet: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
