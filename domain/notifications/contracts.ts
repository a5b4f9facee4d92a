import { z } from 'zod';

import { defineContract, emptySchema } from '../core/contract';
import { instantSchema } from '../core/schemas';
import { pushTokenSchema } from './schemas';

export const markInboxReadContract = defineContract({
  name: 'markInboxRead',
  /** Entries created after `readUntil` stay unread, since the member has not seen them. */
  input: z.object({ readUntil: instantSchema }),
  output: emptySchema,
});

export const releasePushTokenContract = defineContract({
  name: 'releasePushToken',
  input: z.object({ pushToken: pushTokenSchema }),
  output: emptySchema,
});
