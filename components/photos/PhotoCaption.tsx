import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import type { Photo } from '@/domain/photos/schemas';
import { useNow } from '@/hooks/core/use-format-context';
import { useMember } from '@/hooks/members/use-member';
import { usePhotoSubjectName } from '@/hooks/photos/use-photo-subject';
import { useMemberName } from '@/hooks/safety/use-member-name';
import { joinFacts } from '@/lib/format/text';
import { formatTimeAgo } from '@/lib/format/time';
import { FIXED_COLORS } from '@/theme/themes';
import { SPACE } from '@/theme/tokens';

/** Who shared `photo`, of what and when, in white for the viewer. */
export function PhotoCaption({ photo }: { photo: Photo }): ReactNode {
  const now = useNow();
  const owner = useMember(photo.ownerId).data;
  const name = useMemberName(photo.ownerId);
  const subjectName = usePhotoSubjectName(photo);
  return (
    <View style={styles.caption}>
      <Avatar name={name} url={owner?.avatarUrl ?? null} size={40} />
      <View style={styles.lines}>
        <AppText variant="secondaryStrong" numberOfLines={1} style={styles.text}>
          {name}
        </AppText>
        <AppText variant="caption" numberOfLines={2} style={styles.text}>
          {joinFacts(subjectName, formatTimeAgo(photo.createdAt, now))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  lines: { flex: 1 },
  text: { color: FIXED_COLORS.white },
});
