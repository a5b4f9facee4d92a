import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EventCover } from '@/components/events/EventCover';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { StatusTone } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import type { InboxEntry, NotificationKind } from '@/domain/notifications/schemas';
import { formatNotificationBody } from '@/domain/notifications/text';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { useMember } from '@/hooks/members/use-member';
import { joinFacts } from '@/lib/format/text';
import { formatTimeAgo } from '@/lib/format/time';
import { t } from '@/locales/translate';
import type { IconName } from '@/theme/icons';
import { FIXED_COLORS } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook, useTheme } from '@/theme/use-theme';

const BADGES: Record<NotificationKind, { icon: IconName; tone: StatusTone }> = {
  reminder: { icon: 'bell', tone: 'text' },
  cancelled: { icon: 'close-thick', tone: 'negative' },
  rescheduled: { icon: 'clock', tone: 'caution' },
  confirmed: { icon: 'calendar-check', tone: 'positive' },
  approved: { icon: 'check-bold', tone: 'positive' },
  rejected: { icon: 'exclamation-thick', tone: 'negative' },
  expired: { icon: 'clock-alert', tone: 'text' },
  on_hold: { icon: 'pause', tone: 'caution' },
  removed: { icon: 'shield-remove', tone: 'negative' },
  capacity_available: { icon: 'account-plus', tone: 'positive' },
  host_comment: { icon: 'bullhorn', tone: 'text' },
  comment: { icon: 'comment', tone: 'text' },
};

const COVER_SIZE = 56;
const BADGE_SIZE = 26;
const DOT_SIZE = 8;

export function InboxRow({ entry, isNew }: { entry: InboxEntry; isNew: boolean }): ReactNode {
  const { kind } = entry;
  const styles = useStyles();
  const { colors } = useTheme();
  const context = useFormatContext();
  const commenter = useMember(kind === 'comment' ? entry.actorId : null).data;
  const body = commenter
    ? t('notifications.commentBy', { name: commenter.displayName })
    : formatNotificationBody(entry, context);

  return (
    <Touchable onPress={() => router.push(`/event/${entry.eventId}`)} style={styles.row}>
      <View>
        <View style={styles.cover}>
          <EventCover type={entry.eventType} url={null} illustrationSize={34} />
        </View>
        <View style={[styles.badge, { backgroundColor: colors[BADGES[kind].tone] }]}>
          <Icon name={BADGES[kind].icon} size={13} tone="onAction" />
        </View>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {entry.eventTitle}
        </AppText>
        <AppText variant="secondary" tone={isNew ? 'text' : 'secondary'}>
          {body}
        </AppText>
        <View style={styles.age}>
          {isNew && <View style={styles.dot} />}
          <AppText variant="caption" tone="secondary">
            {joinFacts(isNew && t('inbox.new'), formatTimeAgo(entry.createdAt, context.now))}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md, paddingVertical: SPACE.md },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: RADII.input, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    right: -SPACE.xs,
    bottom: -SPACE.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.background,
  },
  text: { flex: 1, gap: 2, marginLeft: SPACE.xs },
  age: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.now,
  },
}));
