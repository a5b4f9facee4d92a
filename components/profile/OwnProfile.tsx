import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ComingUpSection } from '@/components/events/ComingUpSection';
import { ModerationRow } from '@/components/moderation/ModerationRow';
import { NeighborsSection } from '@/components/neighbors/NeighborsSection';
import { PetsSection } from '@/components/pets/PetsSection';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabScreen } from '@/components/ui/TabScreen';
import { Touchable } from '@/components/ui/Touchable';
import type { Member } from '@/domain/members/schemas';
import { useOwnAvatarPhotos } from '@/hooks/photos/use-photos';
import { useIsModerator } from '@/hooks/session/session-store';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { ProfileHeader } from './ProfileHeader';
import { ProfileStats } from './ProfileStats';
import { RestrictionBanner } from './RestrictionBanner';
import { SettingsButton } from './SettingsButton';

export function OwnProfile({ member }: { member: Member }): ReactNode {
  const queryClient = useQueryClient();
  const isModerator = useIsModerator();
  const pendingAvatar = useOwnAvatarPhotos().items.find(photo => photo.status === 'pending');

  return (
    <TabScreen>
      <ScrollBody onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <View style={styles.header}>
          <Touchable
            accessibilityHint={t('profileForm.title')}
            onPress={() => router.push('/settings/profile')}
            style={styles.identity}
          >
            <ProfileHeader member={member} pendingAvatarUrl={pendingAvatar?.thumbnailUrl} />
          </Touchable>
          <SettingsButton />
        </View>
        <RestrictionBanner />
        <ProfileStats />
        {isModerator && <ModerationRow />}
        <PetsSection ownerId={member.id} />
        <ComingUpSection />
        <NeighborsSection />
        <Divider />
        <View>
          <ListRow
            icon="bookmark-outline"
            title={t('ownProfile.savedPlaces')}
            subtitle={t('ownProfile.savedPlacesDetail')}
            onPress={() => router.push('/profile/saved')}
          />
          <ListRow
            icon="map-marker-plus-outline"
            title={t('suggestions.title')}
            subtitle={t('suggestions.detail')}
            onPress={() => router.push('/profile/suggestions')}
          />
        </View>
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  identity: { flex: 1 },
});
