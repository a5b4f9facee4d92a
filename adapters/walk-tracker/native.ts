import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { SECOND_MS } from '@/domain/time/durations';
import { logError } from '@/lib/log';

import type { SampleListener, WalkTrackerAdapter } from './types';
import { toPosition } from '../location/native';

const TASK_NAME = 'outpaw.walk';

let sampleListener: SampleListener | null = null;

TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    // iOS also reports a temporary loss of the signal as an error, and then continues.
    if (error) logError(`Task ${TASK_NAME} received an error`, error);
    else await sampleListener?.(data.locations.map(toPosition));
  }
);

export function createNativeWalkTracker(): WalkTrackerAdapter {
  return {
    setListener(listener) {
      sampleListener = listener;
    },
    async start({ title, body }) {
      // Android would accept the task and deliver nothing.
      if (!(await Location.hasServicesEnabledAsync())) {
        throw new Error('Location services are disabled');
      }
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.Highest,
        timeInterval: 2 * SECOND_MS,
        // Samples during a stop show that the app was still recording.
        distanceInterval: 0,
        activityType: Location.ActivityType.Fitness,
        // The iOS default pauses at a long stop, and resumes only in the foreground.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        // With this option Android does not need the background permission.
        foregroundService: { notificationTitle: title, notificationBody: body },
      });
    },
    async stop() {
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
        await TaskManager.unregisterTaskAsync(TASK_NAME);
      }
    },
  };
}
