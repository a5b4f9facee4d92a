import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { type StatusTone, useStatusFill } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import type { ModerationLogEntry } from '@/domain/moderation/log';
import { useNow } from '@/hooks/core/use-format-context';
import { useMemberName } from '@/hooks/safety/use-member-name';
import { joinFacts } from '@/lib/format/text';
import { formatTimeAgo } from '@/lib/format/time';
import { t } from '@/locales/translate';
import type { IconName } from '@/theme/icons';
import { RADII, SIZES, SPACE } from '@/theme/tokens';

const ACTION_SYMBOLS: Record<ModerationLogEntry['action'], { icon: IconName; tone: StatusTone }> = {
  approve: { icon: 'check', tone: 'positive' },
  reject: { icon: 'close', tone: 'caution' },
  remove: { icon: 'trash-can-outline', tone: 'negative' },
  dismiss: { icon: 'flag-off-outline', tone: 'text' },
  suspend: { icon: 'account-lock-outline', tone: 'negative' },
  restore: { icon: 'restore', tone: 'positive' },
  add: { icon: 'plus', tone: 'text' },
  edit: { icon: 'pencil-outline', tone: 'text' },
};

export function LogEntryRow({ entry }: { entry: ModerationLogEntry }): ReactNode {
  const { icon, tone } = ACTION_SYMBOLS[entry.action];
  const moderatorName = useMemberName(entry.moderatorId);
  const ownerName = useMemberName(entry.targetOwnerId);
  const age = formatTimeAgo(entry.createdAt, useNow());
  const detail = joinFacts(entry.targetType !== 'place' && ownerName, entry.summary);
  const target = t(`moderation.targetTypes.${entry.targetType}`);

  const content = (
    <>
      <View style={[styles.disc, { backgroundColor: useStatusFill(tone) }]}>
        <Icon name={icon} tone={tone} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {t(`moderationLog.actions.${entry.action}`, { target })}
        </AppText>
        {detail !== '' && <AppText variant="secondary">{detail}</AppText>}
        <AppText variant="caption" tone="secondary">
          {joinFacts(t('moderationLog.decidedBy', { name: moderatorName }), age)}
        </AppText>
      </View>
    </>
  );

  if (entry.targetType !== 'place') {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  // A removed place is in no list, so this is the way to its Restore button.
  return (
    <Touchable onPress={() => router.push(`/place/${entry.targetId}`)} style={styles.row}>
      {content}
      <Icon name="chevron-right" tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md },
  disc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 2 },
});
