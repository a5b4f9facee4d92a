import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import type { AttendeePreview } from '@/domain/events/schemas';
import { useUnblockedItems } from '@/hooks/members/use-hidden-users';
import { RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

interface AttendeeAvatarsProps {
  attendees: AttendeePreview[];
  size: number;
  maxCount: number;
}

export function AttendeeAvatars({ attendees, size, maxCount }: AttendeeAvatarsProps): ReactNode {
  const styles = useStyles();
  const shownAttendees = useUnblockedItems(attendees, 'userId').slice(0, maxCount);
  if (shownAttendees.length === 0) return null;
  return (
    <View style={styles.row}>
      {shownAttendees.map(({ userId, displayName, avatarUrl }, index) => (
        <View key={userId} style={[styles.ring, index > 0 && { marginLeft: -size / 3 }]}>
          <Avatar name={displayName} url={avatarUrl} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  ring: { borderRadius: RADII.pill, borderWidth: 1.5, borderColor: colors.surface },
}));
