import {
  consumeRateLimits,
  deleteExpiredRateLimits,
  getRateLimits,
} from '@/functions/src/core/rate-limit';
import { server } from '@/tests/support/server';

function consumeResend(elapsedMs, subject = 'first') {
  const context = { ...server, now: server.now + elapsedMs };
  return server.db.runTransaction(transaction =>
    consumeRateLimits(context, transaction, [{ name: 'sms_resend', subject }])
  );
}

it('refuses a use inside the window and says when to retry', async () => {
  await consumeResend(0);

  await expect(consumeResend(10_000)).rejects.toMatchObject({
    reason: 'limit_sms_resend',
    params: { retryAfterSec: 20 },
  });
});

it('allows a use after the window', async () => {
  await consumeResend(0);

  await expect(consumeResend(30_000)).resolves.toBeUndefined();
});

it('counts each subject separately', async () => {
  await consumeResend(0);

  await expect(consumeResend(0, 'second')).resolves.toBeUndefined();
});

it('deletes only expired counters', async () => {
  await consumeResend(0, 'expired');
  await consumeResend(20_000, 'current');

  await deleteExpiredRateLimits.run({ ...server, now: server.now + 40_000 });

  const { docs } = await getRateLimits(server.db).get();
  expect(docs.map(doc => doc.data().subject)).toEqual(['current']);
});
