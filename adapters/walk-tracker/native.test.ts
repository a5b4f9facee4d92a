import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createNativeWalkTracker } from './native';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(async () => true),
  startLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const [[taskName, runTask]] = TaskManager.defineTask.mock.calls;
const tracker = createNativeWalkTracker();
const notification = { title: 'Title', body: 'Body' };

it('starts the task as a foreground service that never pauses itself', async () => {
  await tracker.start(notification);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
    })
  );
});

it('rejects a start while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  await expect(tracker.start(notification)).rejects.toThrow('disabled');
});

it('passes the locations of the task to the listener', async () => {
  const listener = jest.fn();
  tracker.setListener(listener);
  const location = { coords: { latitude: 1, longitude: 2, accuracy: 5 }, timestamp: 9 };

  await runTask({ data: { locations: [location] }, error: null });

  expect(listener).toHaveBeenCalledWith([{ lat: 1, lng: 2, accuracyM: 5, timestamp: 9 }]);
});

it.each([
  [true, [[taskName]]],
  [false, []],
])('unregisters on stop only a registered task: %s', async (isRegistered, expectedCalls) => {
  TaskManager.unregisterTaskAsync.mockClear();
  TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);

  await tracker.stop();

  expect(TaskManager.unregisterTaskAsync.mock.calls).toEqual(expectedCalls);
});
