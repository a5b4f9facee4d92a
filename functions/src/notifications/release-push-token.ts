import { releasePushTokenContract } from '@/domain/notifications/contracts';

import { defineCallable } from '../core/callable';
import { iteratePages } from '../core/paging';

/**
 * Removes a token from every account. A guest may call it, because a device that signed out
 * offline has no session by the time it reconnects. Only that device knows the token.
 */
export const releasePushToken = defineCallable(
  releasePushTokenContract,
  { access: 'guest' },
  async ({ db }, { pushToken }) => {
    const devices = db.collectionGroup('devices').where('pushToken', '==', pushToken);
    for await (const page of iteratePages(devices)) {
      await Promise.all(page.map(({ ref }) => ref.delete()));
    }
    return {};
  }
);
