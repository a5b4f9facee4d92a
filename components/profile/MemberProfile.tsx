import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { HostedEventsSection } from '@/components/events/HostedEventsSection';
import { PetsSection } from '@/components/pets/PetsSection';
import { MenuButton } from '@/components/ui/MenuButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Tag } from '@/components/ui/Tag';
import type { Member } from '@/domain/members/schemas';
import { formatDay } from '@/domain/time/format';
import { toLocalTime } from '@/domain/time/local-time';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { useSafetyMenuItems } from '@/hooks/safety/use-safety-menu-items';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';

import { ProfileHeader } from './ProfileHeader';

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
        <ProfileHeader
          member={member}
          subtitle={joinFacts(member.homeCity, t('memberProfile.joined', { month }))}
        />
        {member.isHidden && (
          <Tag icon="eye-off-outline" tone="caution" label={t('memberProfile.hidden')} />
        )}
        <PetsSection ownerId={member.id} />
        <HostedEventsSection hostId={member.id} />
      </ScrollBody>
    </Screen>
  );
}
