import type { FirebaseClients } from '@/services/firebase';

import { createNativeCalendar } from './calendar/native';
import { systemClock } from './clock';
import { createNativeConnectivity } from './connectivity/native';
import { createNativeDatePicker } from './date-picker/native';
import { createNativeImagePicker } from './image-picker/native';
import { nativeLinks } from './links/native';
import { nativeLocation } from './location/native';
import { nativeMap } from './map/native';
import { createNativeMediaStore } from './media-store/native';
import { createNativeNotifications } from './notifications/native';
import type { Adapters } from './types';
import { createNativeWalkTracker } from './walk-tracker/native';

export function createNativeAdapters(firebase: FirebaseClients): Adapters {
  return {
    clock: systemClock,
    calendar: createNativeCalendar(),
    connectivity: createNativeConnectivity(),
    datePicker: createNativeDatePicker(),
    imagePicker: createNativeImagePicker(),
    links: nativeLinks,
    location: nativeLocation,
    map: nativeMap,
    mediaStore: createNativeMediaStore(firebase),
    notifications: createNativeNotifications(),
    walkTracker: createNativeWalkTracker(),
  };
}
