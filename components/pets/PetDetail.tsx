import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddTile } from '@/components/photos/AddTile';
import { PhotoAlbum } from '@/components/photos/PhotoAlbum';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipRow';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ListRow } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { Section } from '@/components/ui/Section';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { Tag } from '@/components/ui/Tag';
import type { Member } from '@/domain/members/schemas';
import type { Pet } from '@/domain/pets/schemas';
import type { MenuItem } from '@/hooks/core/menu-item';
import { useDeletePet } from '@/hooks/pets/use-delete-pet';
import { usePetPhotos } from '@/hooks/photos/use-photos';
import { useSafetyMenuItems } from '@/hooks/safety/use-safety-menu-items';
import { useUserId } from '@/hooks/session/session-store';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { formatBreed } from './format-pet';
import { OtherPetsSection } from './OtherPetsSection';
import { PetHeader } from './PetHeader';

interface PetDetailProps {
  pet: Pet;
  owner: Member;
  isStale: boolean;
  onRefresh: () => Promise<unknown>;
}

export function PetDetail({ pet, owner, isStale, onRefresh }: PetDetailProps): ReactNode {
  const { id, name, species, breed, personality, bio } = pet;
  const isOwn = useUserId() === owner.id;
  const photos = usePetPhotos(pet);
  const deletion = useDeletePet(pet);
  const safetyItems = useSafetyMenuItems({
    target: { type: 'user', id: owner.id },
    ownerId: owner.id,
  });
  const deleteItem: MenuItem = {
    title: t('pets.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: deletion.start,
  };

  function refreshAll(): Promise<unknown> {
    return Promise.all([onRefresh(), pet.photoIds.length > 0 && photos.refetch()]);
  }

  function openForm(): void {
    router.push({ pathname: '/pet/[id]/edit', params: { id } });
  }

  return (
    <DetailScreen
      isPictureTall
      title={name}
      picture={<PetHeader pet={pet} photos={photos.items} />}
      headerActions={
        <MenuButton variant="floating" title={name} items={isOwn ? [deleteItem] : safetyItems} />
      }
      onRefresh={refreshAll}
      footer={
        isOwn && (
          <Button
            icon="pencil-outline"
            label={t('pets.editShort')}
            accessibilityLabel={t('pets.edit', { name })}
            isBusy={deletion.isPending}
            onPress={openForm}
          />
        )
      }
    >
      {(isStale || photos.error) && <StaleBanner onRetry={refreshAll} />}
      <View style={styles.identity}>
        <AppText variant="title">{name}</AppText>
        <AppText tone="secondary">
          {joinFacts(breed && species !== 'other' && t(`species.${species}`), formatBreed(pet))}
        </AppText>
      </View>
      {personality.length > 0 && (
        <ChipGroup>
          {personality.map(tag => (
            <Tag key={tag} label={tag} />
          ))}
        </ChipGroup>
      )}
      {bio !== '' && (
        <Section title={t('pets.about')}>
          <AppText>{bio}</AppText>
        </Section>
      )}
      {isOwn && bio === '' && (
        <ListRow
          icon="text"
          title={t('pets.addBio')}
          subtitle={t('pets.noBio', { name })}
          onPress={openForm}
        />
      )}
      {photos.items.length > 1 && (
        <Section title={t('pets.photos')}>
          <PhotoAlbum photos={photos.items} />
        </Section>
      )}
      {isOwn && pet.photoIds.length === 0 && (
        <AddTile
          label={t('pets.addPhotos', { name })}
          onPress={openForm}
          style={styles.addPhotos}
        />
      )}
      {!isOwn && (
        <Card style={styles.owner}>
          <ListRow
            leading={<Avatar name={owner.displayName} url={owner.avatarUrl} />}
            title={t('pets.livesWith', { name: owner.displayName })}
            subtitle={owner.homeCity}
            onPress={() => router.push(`/member/${owner.id}`)}
          />
        </Card>
      )}
      <OtherPetsSection pet={pet} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: SPACE.xs },
  addPhotos: { minHeight: 96 },
  owner: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
