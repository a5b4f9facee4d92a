import type { CalendarAdapter } from './calendar/types';
import type { ClockAdapter } from './clock';
import type { ConnectivityAdapter } from './connectivity/types';
import type { DatePickerAdapter } from './date-picker/types';
import type { ImagePickerAdapter } from './image-picker/types';
import type { LinksAdapter } from './links/types';
import type { LocationAdapter } from './location/types';
import type { MapAdapter } from './map/types';
import type { MediaStore } from './media-store/types';
import type { NotificationsAdapter } from './notifications/types';
import type { WalkTrackerAdapter } from './walk-tracker/types';

/** Everything that the app needs from the device. */
export interface Adapters {
  clock: ClockAdapter;
  calendar: CalendarAdapter;
  connectivity: ConnectivityAdapter;
  datePicker: DatePickerAdapter;
  imagePicker: ImagePickerAdapter;
  links: LinksAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  mediaStore: MediaStore;
  notifications: NotificationsAdapter;
  walkTracker: WalkTrackerAdapter;
}
