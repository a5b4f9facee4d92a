import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HostedEventsSection } from '@/components/events/HostedEventsSection';
import { PetsSection } from '@/components/pets/PetsSection';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { MenuButton } from '@/components/ui/MenuButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import type { Member } from '@/domain/members/schemas';
import { formatDay } from '@/domain/time/format';
import { toLocalTime } from '@/domain/time/local-time';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { useSafetyMenuItems } from '@/hooks/safety/use-safety-menu-items';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';

import { SectionSkeletons } from './SectionSkeletons';

const AVATAR_SIZE = 112;

/** What anyone may see of a member: their pets and the events they host, not those they attend. */
export function MemberProfile({ member }: { member: Member }): ReactNode {
  const queryClient = useQueryClient();
  const { timeZone } = useFormatContext();
  const menuItems = useSafetyMenuItems({
    target: { type: 'user', id: member.id },
    ownerId: member.id,
  });
  const month = formatDay(toLocalTime(member.createdAt, timeZone).epochDay, 'MMM yyyy');

  return (
    <Screen headerAction={<MenuButton title={member.displayName} items={menuItems} />}>
      <ScrollBody onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <View style={styles.header}>
          <Avatar name={member.displayName} url={member.avatarUrl} size={AVATAR_SIZE} />
          <AppText variant="title" style={styles.name}>
            {member.displayName}
          </AppText>
          <View style={styles.facts}>
            <Tag icon="map-marker-outline" label={member.homeCity} />
            <Tag icon="paw" label={t('memberProfile.joined', { month })} />
            {member.isHidden && (
              <Tag icon="eye-off-outline" tone="caution" label={t('memberProfile.hidden')} />
            )}
          </View>
        </View>
        <PetsSection ownerId={member.id} />
        <HostedEventsSection hostId={member.id} />
      </ScrollBody>
    </Screen>
  );
}

export function MemberProfileSkeleton(): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <View style={styles.header}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.pill} />
          <Skeleton width="55%" height={30} />
          <Skeleton width="70%" height={28} radius={RADII.pill} />
        </View>
        <SectionSkeletons />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACE.md },
  name: { textAlign: 'center' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.sm },
});
