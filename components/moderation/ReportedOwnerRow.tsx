import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { useMember } from '@/hooks/members/use-member';
import { useSuspensionMenuItem } from '@/hooks/moderation/use-suspension-menu-item';
import { useIsSuspended } from '@/hooks/moderation/use-suspensions';
import { useMemberName } from '@/hooks/safety/use-member-name';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/lib/i18n';

/** The member behind a reported item, with the menu that suspends or restores them. */
export function ReportedOwnerRow({ userId }: { userId: string }): ReactNode {
  const member = useMember(userId).data;
  const name = useMemberName(userId);
  const isSuspended = useIsSuspended(userId);
  const menuItem = useSuspensionMenuItem(member ? userId : null, name);

  return (
    <View style={styles.row}>
      <View style={styles.member}>
        <ListRow
          leading={<Avatar name={name} url={member?.avatarUrl ?? null} />}
          title={name}
          subtitle={joinFacts(member?.homeCity, isSuspended && t('reportQueue.suspended'))}
          trailing={null}
          onPress={() => router.push(`/member/${userId}`)}
        />
      </View>
      {menuItem && <MenuButton title={name} items={[menuItem]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  member: { flex: 1 },
});
