import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotifyMeButton } from '@/components/notifications/NotifyMeButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { isEventFull } from '@/domain/events/capacity';
import type { PetEvent } from '@/domain/events/schemas';
import { isCancelledOrRemoved } from '@/domain/events/status';
import { isOpenForRsvps } from '@/domain/rsvps/rules';
import type { Rsvp, RsvpState } from '@/domain/rsvps/schemas';
import { useNow } from '@/hooks/core/use-format-context';
import { useAskNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { useChangeRsvp } from '@/hooks/rsvps/use-rsvp';
import { useMemberAction } from '@/hooks/session/use-member-action';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE } from '@/theme/tokens';

import { GoingSummary } from './GoingSummary';

interface RsvpBarProps {
  event: PetEvent;
  rsvp: Rsvp | null | undefined;
}

/** The main action for everyone but the host, until the event ends. */
export function RsvpBar({ event, rsvp }: RsvpBarProps): ReactNode {
  const isOpen = isOpenForRsvps(event, useNow());
  const changeRsvp = useChangeRsvp(event.id);
  const askNotificationPermission = useAskNotificationPermission();
  const chooseState = useMemberAction(
    t('rsvp.signInPrompt', { title: event.title }),
    async (state: RsvpState | null) => {
      const result = await changeRsvp.run({ state });
      if (result && state === 'going') await askNotificationPermission();
    }
  );

  if (rsvp === undefined) return <Skeleton height={SIZES.button} radius={RADII.pill} />;

  if (rsvp?.state === 'going' && !isCancelledOrRemoved(event)) {
    return (
      <GoingSummary
        rsvp={rsvp}
        canSwitchToInterested={isOpen}
        isBusy={changeRsvp.isPending}
        onChange={chooseState}
      />
    );
  }

  if (!isOpen) {
    return rsvp ? (
      <Button
        variant="outline"
        label={t('rsvp.remove')}
        isBusy={changeRsvp.isPending}
        onPress={() => chooseState(null)}
      />
    ) : (
      <Button label={t('rsvp.findOthers')} onPress={() => router.dismissTo('/')} />
    );
  }

  const isFull = isEventFull(event);
  const isInterested = rsvp?.state === 'interested';
  const isChoosingGoing = changeRsvp.isPending && changeRsvp.input?.state === 'going';
  return (
    <>
      {isFull && (
        <AppText variant="caption" tone="secondary" style={styles.note}>
          {t(isInterested ? 'rsvp.fullInterested' : 'errors.event_full')}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          variant={isFull && !isInterested ? 'primary' : 'outline'}
          icon={isInterested ? 'star' : 'star-outline'}
          label={t('rsvp.interested')}
          isSelected={isInterested}
          isBusy={changeRsvp.isPending && !isChoosingGoing}
          onPress={() => chooseState(isInterested ? null : 'interested')}
          style={[styles.interested, isFull && styles.main]}
        />
        {isFull && isInterested && <NotifyMeButton style={styles.main} />}
        {!isFull && (
          <Button
            label={t('rsvp.going')}
            isBusy={isChoosingGoing}
            onPress={() => chooseState('going')}
            style={styles.main}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  interested: { flexShrink: 1 },
  main: { flexGrow: 1 },
});
