import { releasePushTokenContract } from '@/domain/notifications/contracts';

import { defineCallable } from '../core/callable';
import { hashAddress } from '../core/keyed-hash';
import { iteratePages } from '../core/paging';
import { consumeRateLimits } from '../core/rate-limit';

/**
 * Removes a token from every account. A guest may call it, because a device that signed out
 * offline has no session by the time it reconnects. Only that device knows the token.
 */
export const releasePushToken = defineCallable(
  releasePushTokenContract,
  { access: 'guest' },
  async (context, { pushToken }) => {
    const { db, caller } = context;
    // Limiting members by address would let a guest on their network block their registration.
    if (caller.userId === null) {
      const subject = hashAddress(context, caller.address);
      await db.runTransaction(transaction =>
        consumeRateLimits(context, transaction, [{ name: 'token_releases', subject }])
      );
    }

    const devices = db.collectionGroup('devices').where('pushToken', '==', pushToken);
    for await (const page of iteratePages(devices)) {
      await Promise.all(page.map(({ ref }) => ref.delete()));
    }
    return {};
  }
);
