import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CHECK_IN_RADIUS_M } from '@/domain/check-ins/rules';
import type { Place } from '@/domain/places/schemas';
import { formatTime, formatZoneLabel } from '@/domain/time/format';
import { type CheckInStatus, useCheckIn } from '@/hooks/check-ins/use-check-in';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { useRequestLocation } from '@/hooks/location/use-request-location';
import { formatDistance } from '@/lib/format/distance';
import type { FormatContext } from '@/lib/format/time';
import { t, type TranslationKey } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

/** The label of the button that replaces Check in while the position cannot be used. */
const LOCATION_ACTION_KEYS: Partial<Record<CheckInStatus['kind'], TranslationKey>> = {
  locationOff: 'location.turnOn',
  approximate: 'location.fix',
  noFix: 'common.tryAgain',
};

function formatHint(status: CheckInStatus, place: Place, context: FormatContext): string {
  if (status.kind === 'wait') {
    const time = formatTime(status.nextCheckInAt, place.timeZone, context);
    const zone = formatZoneLabel(status.nextCheckInAt, place.timeZone, context);
    return t('checkIns.waitHint', { time: zone ? `${time} ${zone}` : time });
  }
  const distanceM = status.kind === 'tooFar' ? status.distanceM : CHECK_IN_RADIUS_M;
  return t(`checkIns.${status.kind}Hint`, { distance: formatDistance(distanceM, context) });
}

export function CheckInBar({ place }: { place: Place }): ReactNode {
  const context = useFormatContext();
  const requestLocation = useRequestLocation();
  const { status, isPending, checkIn } = useCheckIn(place);
  const locationActionKey = LOCATION_ACTION_KEYS[status.kind];
  const hasCheckedIn = status.kind === 'wait';

  return (
    <View style={styles.bar}>
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong" aria-live="polite">
          {t(`checkIns.${status.kind}Title`)}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {formatHint(status, place, context)}
        </AppText>
      </View>
      {locationActionKey ? (
        <Button
          variant="outline"
          icon="crosshairs-gps"
          label={t(locationActionKey)}
          onPress={() => requestLocation({ needsPrecision: true })}
          style={styles.button}
        />
      ) : (
        <Button
          icon={hasCheckedIn ? 'check' : 'map-marker-check-outline'}
          label={t(hasCheckedIn ? 'checkIns.checkedIn' : 'checkIns.checkIn')}
          isDisabled={status.kind !== 'here'}
          isBusy={isPending}
          onPress={checkIn}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
  button: { minWidth: '46%', maxWidth: '60%' },
});
