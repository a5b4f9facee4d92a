import { logError } from '@/lib/log';
import type { FirebaseClients } from '@/services/firebase';
import { callFunction } from '@/services/request';

import { advanceClockContract } from '../contracts';
import type { DevClock } from '../fakes/clock';

/** Gives a starting device the offset that the dev menu has added to the server's clock. */
export function syncClockWithServer(firebase: FirebaseClients, clock: DevClock): void {
  callFunction(firebase, advanceClockContract, { durationMs: 0 }).then(
    ({ offsetMs }) => offsetMs !== 0 && clock.setOffset(offsetMs),
    error => logError('Reading the server clock offset failed', error)
  );
}
