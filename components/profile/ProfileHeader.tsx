import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import type { Member } from '@/domain/members/schemas';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

export const PROFILE_AVATAR_SIZE = 64;

const MAX_NAME_LENGTH_FOR_TITLE = 11;

interface ProfileHeaderProps {
  member: Member;
  /** The member's own new photo, which only they see until it is approved. */
  pendingAvatarUrl?: string;
}

export function ProfileHeader({ member, pendingAvatarUrl }: ProfileHeaderProps): ReactNode {
  const isLongName = member.displayName.length > MAX_NAME_LENGTH_FOR_TITLE;
  return (
    <View style={styles.header}>
      <Avatar
        name={member.displayName}
        url={pendingAvatarUrl ?? member.avatarUrl}
        size={PROFILE_AVATAR_SIZE}
      />
      <View style={styles.text}>
        <AppText variant={isLongName ? 'heading' : 'title'}>{member.displayName}</AppText>
        <AppText variant="secondary" tone="secondary">
          {member.homeCity}
        </AppText>
        {pendingAvatarUrl && (
          <AppText variant="captionStrong" tone="caution">
            {t('ownProfile.avatarPending')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
