import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AddTile } from '@/components/photos/AddTile';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePets } from '@/hooks/pets/use-pets';
import { useUserId } from '@/hooks/session/session-store';
import { openSignIn } from '@/hooks/session/use-member-action';
import { getErrorMessage } from '@/lib/error-message';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';

import { PET_CARD_MIN_HEIGHT, PET_CARD_WIDTH, PetCard } from './PetCard';

function openPetForm(): void {
  router.push('/pet/new');
}

function FirstPetCard(): ReactNode {
  return (
    <Card style={styles.firstPet}>
      <ListRow
        leading={<Illustration name="dog-face" size={52} />}
        title={t('pets.addFirst')}
        subtitle={t('pets.addFirstMessage')}
        accessibilityLabel={t('pets.add')}
        onPress={openPetForm}
      />
    </Card>
  );
}

function PetCards({ ownerId, isOwn }: { ownerId: string; isOwn: boolean }): ReactNode {
  const pets = usePets(ownerId);

  if (pets.items.length > 0) {
    return (
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={pets.items}
        renderItem={({ item }) => <PetCard pet={item} />}
        onEndReached={pets.fetchNextPage}
        ListFooterComponent={
          isOwn ? (
            <AddTile label={t('pets.add')} icon="plus" onPress={openPetForm} style={styles.add} />
          ) : null
        }
        style={styles.list}
        contentContainerStyle={styles.cards}
      />
    );
  }
  if (pets.error) {
    return (
      <Banner
        icon="cloud-alert-outline"
        message={getErrorMessage(pets.error)}
        action={{ label: t('common.tryAgain'), onPress: pets.refetch }}
      />
    );
  }
  if (pets.isPending) {
    return (
      <View role="progressbar" aria-label={t('common.loading')} accessible>
        <Skeleton width={PET_CARD_WIDTH} height={PET_CARD_MIN_HEIGHT} radius={RADII.card} />
      </View>
    );
  }
  if (isOwn) return <FirstPetCard />;
  return <ListRow icon="paw-outline" title={t('pets.none')} subtitle={t('pets.noneDetail')} />;
}

/** A member's pets as cards that scroll to the screen's edges. Its parent has the edge padding. */
export function PetsSection({ ownerId }: { ownerId: string }): ReactNode {
  const userId = useUserId();
  const isOwn = userId === ownerId;
  return (
    <Section title={t(isOwn ? 'pets.ownTitle' : 'pets.title')}>
      {userId ? (
        <PetCards ownerId={ownerId} isOwn={isOwn} />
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
  // The padding keeps the list from clipping the cards' shadows.
  list: { marginHorizontal: -SPACE.edge, marginVertical: -SPACE.sm },
  cards: { gap: SPACE.md, paddingHorizontal: SPACE.edge, paddingVertical: SPACE.md },
  add: { width: PET_CARD_WIDTH, minHeight: PET_CARD_MIN_HEIGHT, borderRadius: RADII.card },
  firstPet: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
