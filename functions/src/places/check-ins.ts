import { countRecentCheckInsContract, createCheckInContract } from '@/domain/check-ins/contracts';
import {
  CHECK_IN_RADIUS_M,
  getNextCheckInAt,
  isWithinCheckInRadius,
  MAX_RECENT_CHECK_IN_COUNT,
  RECENT_CHECK_IN_WINDOW_MS,
} from '@/domain/check-ins/rules';
import { AppError } from '@/domain/core/errors';

import { getCheckIns } from './collections';
import { readListedPlace } from './read-place';
import { defineCallable } from '../core/callable';

export const createCheckIn = defineCallable(
  createCheckInContract,
  { access: 'member' },
  async ({ db, now, caller: { userId } }, { checkInId, placeId, position }) => {
    const checkIns = getCheckIns(db, userId);
    const lastCheckInQuery = checkIns
      .where('placeId', '==', placeId)
      .orderBy('createdAt', 'desc')
      .limit(1);

    await db.runTransaction(async transaction => {
      const ref = checkIns.doc(checkInId);
      if ((await transaction.get(ref)).exists) return;

      const place = await readListedPlace(db, transaction, placeId);
      if (!isWithinCheckInRadius(position, place)) {
        throw new AppError(
          'check_in_too_far',
          `position is more than ${CHECK_IN_RADIUS_M} m from place ${placeId}`
        );
      }
      const lastCheckIn = (await transaction.get(lastCheckInQuery)).docs[0]?.data();
      const nextCheckInAt = getNextCheckInAt(lastCheckIn?.createdAt, now);
      if (nextCheckInAt !== null) {
        throw new AppError(
          'check_in_too_soon',
          `User ${userId} cannot check in at place ${placeId} before ${nextCheckInAt}`,
          { nextCheckInAt }
        );
      }
      transaction.set(ref, { id: checkInId, placeId, userId, createdAt: now });
    });
    return {};
  }
);

/** A callable, because a rule that allowed this count would also allow listing the members. */
export const countRecentCheckIns = defineCallable(
  countRecentCheckInsContract,
  { access: 'guest' },
  async ({ db, now }, { placeId }) => {
    const snapshot = await db
      .collectionGroup('checkIns')
      .where('placeId', '==', placeId)
      .where('createdAt', '>', now - RECENT_CHECK_IN_WINDOW_MS)
      .limit(MAX_RECENT_CHECK_IN_COUNT)
      .count()
      .get();
    return { count: snapshot.data().count };
  }
);
