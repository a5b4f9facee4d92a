// Callables that only the dev functions entry has.
import { z } from 'zod';

import { defineContract, emptySchema } from '@/domain/core/contract';

export const outboxMessageSchema = z.object({
  channel: z.enum(['sms', 'push']),
  /** A phone number or a push token. */
  recipient: z.string(),
  title: z.string(),
  text: z.string(),
  data: z.record(z.string(), z.string()),
  sentAt: z.number(),
});
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;

export const listOutboxContract = defineContract({
  name: 'devListOutbox',
  input: emptySchema,
  output: z.array(outboxMessageSchema),
});

export const advanceClockContract = defineContract({
  name: 'devAdvanceClock',
  input: z.object({ durationMs: z.number().int() }),
  output: z.object({ offsetMs: z.number() }),
});

export const runJobsContract = defineContract({
  name: 'devRunJobs',
  input: emptySchema,
  output: emptySchema,
  timeoutMs: 60_000,
});
