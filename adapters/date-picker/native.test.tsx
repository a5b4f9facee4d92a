import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { toEpochDay } from '@/domain/time/local-time';

import { createNativeDatePicker } from './native';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{}],
  getCalendars: () => [{ timeZone: 'America/Chicago', uses24hourClock: true, firstWeekday: 1 }],
}));

const VALUE = { epochDay: toEpochDay('2027-03-14'), minuteOfDay: 150 };
const picker = createNativeDatePicker();

function answerDialog(text) {
  DateTimePickerAndroid.open.mockImplementationOnce(({ onValueChange, onDismiss }) =>
    text ? onValueChange({}, new Date(text)) : onDismiss()
  );
}

afterEach(() => DateTimePickerAndroid.open.mockReset());

if (Platform.OS === 'ios') {
  it('shows the wall-clock value and limits in UTC', () => {
    render(<picker.View mode="datetime" value={VALUE} maxEpochDay={VALUE.epochDay} />);

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      value: new Date('2027-03-14T02:30Z'),
      maximumDate: new Date('2027-03-14T23:59Z'),
      timeZoneName: 'UTC',
      display: 'inline',
    });
  });

  it('reports a change as a wall-clock value', () => {
    const onChange = jest.fn();
    render(<picker.View mode="time" value={VALUE} onChange={onChange} />);

    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date('2027-03-14T23:15Z'));

    expect(onChange).toHaveBeenCalledWith({ ...VALUE, minuteOfDay: 1395 });
  });
} else {
  it('combines the date dialog and the time dialog', async () => {
    answerDialog('2027-03-20T12:00-05:00');
    answerDialog('2027-03-14T18:00Z');

    const value = await picker.pickValue({ mode: 'datetime', value: VALUE });

    expect(value).toEqual({ epochDay: toEpochDay('2027-03-20'), minuteOfDay: 1080 });
  });

  it('changes nothing when the time dialog is dismissed', async () => {
    answerDialog('2027-03-20T02:30Z');
    answerDialog(null);

    await expect(picker.pickValue({ mode: 'datetime', value: VALUE })).resolves.toBeNull();
  });

  it('opens one dialog with the device preferences for a time', async () => {
    answerDialog(null);

    await picker.pickValue({ mode: 'time', value: VALUE });

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{ mode: 'time', is24Hour: true, timeZoneName: 'UTC' }],
    ]);
  });

  it("gives the date dialog its limits in the device's zone", async () => {
    answerDialog(null);

    await picker.pickValue({ mode: 'date', value: VALUE, minEpochDay: VALUE.epochDay });

    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
      minimumDate: new Date('2027-03-14T12:00-05:00'),
      timeZoneName: 'America/Chicago',
    });
  });

  it("starts the date dialog's week on the device's first weekday", async () => {
    answerDialog(null);

    await picker.pickValue({ mode: 'date', value: VALUE });

    expect(DateTimePickerAndroid.open.mock.lastCall[0].firstDayOfWeek).toBe(0);
  });
}
