// The current API opens the form from a calendar object, and getting one needs a permission.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { AppError } from '@/domain/core/errors';

import type { CalendarAdapter } from './types';

/** From this version the form runs outside the app and needs no permission, as on Android. */
const MIN_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired(): boolean {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < MIN_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export function createNativeCalendar(): CalendarAdapter {
  return {
    async openEntryForm({ startAt, endAt, ...details }) {
      if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
        throw new AppError('calendar_denied', 'The calendar permission was not granted');
      }
      try {
        await createEventInCalendarAsync({
          ...details,
          startDate: new Date(startAt),
          endDate: new Date(endAt),
        });
      } catch (error) {
        throw new AppError('calendar_failed', `Opening the calendar form failed: ${String(error)}`);
      }
    },
  };
}
