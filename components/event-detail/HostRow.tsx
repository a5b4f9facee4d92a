import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useMember } from '@/hooks/members/use-member';
import { usePets } from '@/hooks/pets/use-pets';
import { formatCompanions } from '@/lib/format/pet-names';
import { t } from '@/locales/translate';

export function HostRow({ hostId, isHost }: { hostId: string | null; isHost: boolean }): ReactNode {
  const host = useMember(hostId).data;
  const pets = usePets(hostId).items;

  if (!host) {
    const isDeleted = hostId === null || host === null;
    return (
      <ListRow
        leading={<Avatar name="" url={null} />}
        title={t(isDeleted ? 'eventDetail.hostedByFormerMember' : 'eventDetail.hostedByMember')}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={host.displayName} url={host.avatarUrl} />}
      title={
        isHost
          ? t('eventDetail.hostedByYou')
          : t('eventDetail.hostedBy', { name: host.displayName })
      }
      subtitle={formatCompanions(pets) ?? host.homeCity}
      onPress={() => router.push(`/member/${host.id}`)}
    />
  );
}
