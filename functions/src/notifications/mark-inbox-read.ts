import { markInboxReadContract } from '@/domain/notifications/contracts';

import { getInbox } from './collections';
import { defineCallable } from '../core/callable';
import { iteratePages } from '../core/paging';

export const markInboxRead = defineCallable(
  markInboxReadContract,
  { access: 'account' },
  async ({ db, caller }, { readUntil }) => {
    const unreadEntries = getInbox(db, caller.userId)
      .where('isRead', '==', false)
      .where('createdAt', '<=', readUntil)
      .orderBy('createdAt', 'desc');
    for await (const page of iteratePages(unreadEntries)) {
      const batch = db.batch();
      for (const { ref } of page) batch.update(ref, { isRead: true });
      await batch.commit();
    }
    return {};
  }
);
