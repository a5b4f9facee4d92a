import type { Adapters } from '@/adapters/types';
import { logError } from '@/lib/log';
import { createSerialRunner } from '@/lib/serial-runner';
import { t } from '@/locales/translate';

import { updateActiveWalk, useActiveWalkStore } from './active-walk-store';

const runSerially = createSerialRunner();

/** Resolves with whether positions are being recorded. */
async function startTracker({ location, walkTracker }: Adapters): Promise<boolean> {
  if ((await location.getPermission()) !== 'granted') return false;
  try {
    await walkTracker.start({
      title: t('liveWalk.notificationTitle'),
      body: t('liveWalk.notificationBody'),
    });
    return true;
  } catch (error) {
    logError('Starting the walk tracker failed', error);
    return false;
  }
}

/** Runs the tracker exactly while a walk is recording and location allows it. It never rejects. */
export async function syncTracker(adapters: Adapters): Promise<void> {
  await runSerially(async () => {
    const isRecording = useActiveWalkStore.getState().walk?.status === 'recording';
    const isTracked = isRecording && (await startTracker(adapters));
    if (isRecording) await updateActiveWalk(walk => ({ ...walk, isTracked }));
    if (!isTracked) await adapters.walkTracker.stop();
  }).catch(error => logError('Updating the walk tracker failed', error));
}
