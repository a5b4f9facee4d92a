import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberRow } from '@/components/profile/MemberRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { useMember } from '@/hooks/members/use-member';
import { useSuspensionMenuItem } from '@/hooks/moderation/use-suspension-menu-item';
import { useIsSuspended } from '@/hooks/moderation/use-suspensions';
import { t } from '@/locales/translate';

/** The member behind a reported item, with the menu that suspends or restores them. */
export function ReportedOwnerRow({ userId }: { userId: string }): ReactNode {
  const member = useMember(userId).data;
  const name = member?.displayName ?? '';
  const isSuspended = useIsSuspended(userId);
  const menuItem = useSuspensionMenuItem(member ? userId : null, name);
  const subtitle = isSuspended ? t('reportQueue.suspended') : member?.homeCity;

  return (
    <View style={styles.row}>
      <View style={styles.member}>
        <MemberRow userId={userId} subtitle={subtitle} trailing={null} />
      </View>
      {menuItem && <MenuButton title={name} items={[menuItem]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  member: { flex: 1 },
});
