import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotifyMeButton } from '@/components/notifications/NotifyMeButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { type StatusTone, useStatusFill } from '@/components/ui/Tag';
import type { PetEvent } from '@/domain/events/schemas';
import { hasEventEnded } from '@/domain/events/time-filter';
import { hasEventExpired } from '@/domain/hosting/decisions';
import { canApplyAction } from '@/domain/hosting/transitions';
import { useNow } from '@/hooks/core/use-format-context';
import { openEditEvent, openHostAgain } from '@/hooks/hosting/navigation';
import { useRejectionReason } from '@/hooks/hosting/use-rejection-reason';
import { t } from '@/locales/translate';
import type { IconName } from '@/theme/icons';
import { RADII, SPACE } from '@/theme/tokens';

const APPEARANCES = {
  pending: { icon: 'clock-outline', tone: 'caution' },
  rescreening: { icon: 'clock-outline', tone: 'caution' },
  expired: { icon: 'clock-alert-outline', tone: 'text' },
  rejected: { icon: 'alert-circle-outline', tone: 'negative' },
  live: { icon: 'check-circle-outline', tone: 'positive' },
  hidden: { icon: 'eye-off-outline', tone: 'caution' },
  ended: { icon: 'party-popper', tone: 'text' },
  cancelled: { icon: 'calendar-refresh-outline', tone: 'text' },
  removed: { icon: 'shield-remove-outline', tone: 'negative' },
} satisfies Record<string, { icon: IconName; tone: StatusTone }>;

function getPanelState(event: PetEvent, now: number): keyof typeof APPEARANCES {
  if (hasEventExpired(event, now)) return 'expired';
  if (event.status === 'pending') return event.approvedContent ? 'rescreening' : 'pending';
  if (event.status !== 'live') return event.status;
  if (event.isHidden) return 'hidden';
  return hasEventEnded(event, now) ? 'ended' : 'live';
}

interface HostPanelProps {
  event: PetEvent;
  isCoverPending: boolean;
}

/** The event's state and next step, for its host. */
export function HostPanel({ event, isCoverPending }: HostPanelProps): ReactNode {
  const now = useNow();
  const reason = useRejectionReason(event);
  const state = getPanelState(event, now);
  const { icon, tone } = APPEARANCES[state];
  const backgroundColor = useStatusFill(tone);
  const isWaiting = state === 'pending' || state === 'rescreening';

  const action = canApplyAction(event, 'edit', now)
    ? {
        label: t(state === 'rejected' ? 'hostPanel.resubmit' : 'hostPanel.edit'),
        open: openEditEvent,
      }
    : { label: t('hostPanel.hostAgain'), open: openHostAgain };

  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View style={styles.header}>
        <Icon name={icon} size={20} tone={tone} />
        <AppText variant="bodyStrong" tone={tone} style={styles.title}>
          {t(`hostPanel.${state}Title`)}
        </AppText>
      </View>
      {(state !== 'rejected' || reason !== null) && (
        <AppText variant="secondary">
          {t(`hostPanel.${state}Message`, { reason: reason ?? '' })}
        </AppText>
      )}
      {isCoverPending && state === 'live' && (
        <AppText variant="secondary">{t('hostPanel.coverPending')}</AppText>
      )}
      {state !== 'removed' && (
        <View style={styles.actions}>
          {isWaiting && <NotifyMeButton isCompact />}
          <Button
            isCompact
            variant={isWaiting || state === 'live' ? 'outline' : 'primary'}
            label={action.label}
            onPress={() => action.open(event.id)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs, padding: SPACE.lg, borderRadius: RADII.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.sm },
});
