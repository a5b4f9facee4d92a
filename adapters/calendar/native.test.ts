import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createNativeCalendar } from './native';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const details = { title: 'Walk', timeZone: 'Europe/London', location: 'Park', notes: '' };
const entry = { ...details, startAt: 1000, endAt: 2000 };

function setSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.resetAllMocks();
  setSystemVersion(Platform.OS === 'ios' ? '17.0' : 34);
});

it('opens the system form with dates', async () => {
  await createNativeCalendar().openEntryForm(entry);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...details,
    startDate: new Date(1000),
    endDate: new Date(2000),
  });
});

it('requests no permission on a current system', async () => {
  await createNativeCalendar().openEntryForm(entry);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it('rejects with calendar_failed when no app opens', async () => {
  createEventInCalendarAsync.mockRejectedValue(new Error('No activity found'));

  await expect(createNativeCalendar().openEntryForm(entry)).rejects.toMatchObject({
    reason: 'calendar_failed',
  });
});

if (Platform.OS === 'ios') {
  it('rejects with calendar_denied on iOS 16 without the permission', async () => {
    setSystemVersion('16.4');
    requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(createNativeCalendar().openEntryForm(entry)).rejects.toMatchObject({
      reason: 'calendar_denied',
    });
  });
}
