import { z } from 'zod';

import { pushTokenSchema } from './schemas';
import { defineContract, emptySchema } from '../core/contract';
import { instantSchema } from '../core/schemas';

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
