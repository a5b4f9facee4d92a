import { useState } from 'react';

import { getNextCheckInAt, isWithinCheckInRadius } from '@/domain/check-ins/rules';
import { type Coordinates, getDistanceM } from '@/domain/geo/coordinates';
import type { Place } from '@/domain/places/schemas';
import { playSuccessHaptic } from '@/lib/haptics';
import { createId } from '@/lib/ids';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { createCheckIn, getLastCheckInSource } from '@/services/check-ins';

import { usePositionWatch } from './use-position-watch';
import { useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';
import { useNow } from '../core/use-format-context';
import { useList } from '../core/use-list';
import { usePositionStore } from '../location/position-store';
import { useUserId } from '../session/session-store';
import { useMemberAction } from '../session/use-member-action';

export type CheckInStatus =
  | { kind: 'here' | 'locating' | 'noFix' | 'locationOff' | 'approximate' }
  | { kind: 'tooFar'; distanceM: number }
  | { kind: 'wait'; nextCheckInAt: number };

function useCheckInStatus(place: Place, lastCheckInAt: number | undefined): CheckInStatus {
  const { permission, position, hasFailed } = usePositionStore();
  const nextCheckInAt = getNextCheckInAt(lastCheckInAt, useNow());

  if (nextCheckInAt !== null) return { kind: 'wait', nextCheckInAt };
  if (permission === 'approximate') return { kind: 'approximate' };
  if (permission !== null && permission !== 'granted') return { kind: 'locationOff' };
  // After a failure the stored position is an earlier one, which the member may have left.
  if (hasFailed) return { kind: 'noFix' };
  if (!position) return { kind: 'locating' };
  if (isWithinCheckInRadius(position, place)) return { kind: 'here' };
  return { kind: 'tooFar', distanceM: getDistanceM(position, place) };
}

/** Follows the live position while the screen has focus. */
export function useCheckIn(place: Place): {
  status: CheckInStatus;
  isPending: boolean;
  checkIn: () => void;
} {
  const firebase = useFirebase();
  const userId = useUserId();
  usePositionWatch();
  const source = userId ? getLastCheckInSource(firebase, userId, place.id) : null;
  const [lastCheckIn] = useList(source, { isLive: true }).items;

  // Retries share one id until it is known to be stored.
  const [checkInId, setCheckInId] = useState(createId);
  if (lastCheckIn?.id === checkInId) setCheckInId(createId());

  const action = useAction({
    perform: (position: Coordinates) =>
      createCheckIn(firebase, { checkInId, placeId: place.id, position }),
    invalidates: [['checkIns'], ['places', place.id, 'recentCheckInCount']],
    onSuccess() {
      playSuccessHaptic();
      showToast(t('checkIns.done'));
    },
  });

  const checkIn = useMemberAction(t('checkIns.prompt', { name: place.name }), () => {
    const { position } = usePositionStore.getState();
    if (position) void action.run({ lat: position.lat, lng: position.lng });
  });

  return {
    status: useCheckInStatus(place, lastCheckIn?.createdAt),
    isPending: action.isPending,
    checkIn,
  };
}
