import type { Adapters } from '@/adapters/types';

import { createFakeCalendar, type FakeCalendar } from './calendar';
import { createDevClock, type DevClock } from './clock';
import { createFakeConnectivity, type FakeConnectivity } from './connectivity';
import { createFakeDatePicker, type FakeDatePicker } from './date-picker';
import { createFakeImagePicker, type FakeImagePicker } from './image-picker';
import { createFakeLinks, type FakeLinks } from './links';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeMap, type FakeMap } from './map';
import { createFakeMediaStore, type FakeMediaStore } from './media-store';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakeWalkTracker, type FakeWalkTracker } from './walk-tracker';

export interface FakeAdapters extends Adapters {
  calendar: FakeCalendar;
  clock: DevClock;
  connectivity: FakeConnectivity;
  datePicker: FakeDatePicker;
  imagePicker: FakeImagePicker;
  links: FakeLinks;
  location: FakeLocation;
  map: FakeMap;
  mediaStore: FakeMediaStore;
  notifications: FakeNotifications;
  walkTracker: FakeWalkTracker;
}

/** A device whose every part can be controlled. */
export function createFakeAdapters(): FakeAdapters {
  const clock = createDevClock();
  const location = createFakeLocation(clock);
  return {
    calendar: createFakeCalendar(),
    clock,
    connectivity: createFakeConnectivity(),
    datePicker: createFakeDatePicker(),
    imagePicker: createFakeImagePicker(),
    links: createFakeLinks(),
    location,
    map: createFakeMap(),
    mediaStore: createFakeMediaStore(),
    notifications: createFakeNotifications(clock),
    walkTracker: createFakeWalkTracker(location),
  };
}
