import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import type { Member } from '@/domain/members/schemas';
import { SPACE } from '@/theme/tokens';

export const PROFILE_AVATAR_SIZE = 64;

const MAX_NAME_LENGTH_FOR_TITLE = 14;

export function ProfileHeader({
  member,
  subtitle,
}: {
  member: Member;
  subtitle: string;
}): ReactNode {
  const isLongName = member.displayName.length > MAX_NAME_LENGTH_FOR_TITLE;
  return (
    <View style={styles.header}>
      <Avatar name={member.displayName} url={member.avatarUrl} size={PROFILE_AVATAR_SIZE} />
      <View style={styles.text}>
        <AppText variant={isLongName ? 'heading' : 'title'}>{member.displayName}</AppText>
        <AppText variant="secondary" tone="secondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
