import { createOpenChecker, getOpenStatus } from './opening-hours';

const SUNDAY_NIGHT = { hours: ['', '', '', '', '', '', '18:00-02:00'], timeZone: 'UTC' };

it.each([
  ['2027-01-10T01:00Z', 'closed'],
  ['2027-01-10T18:00Z', 'open'],
  ['2027-01-11T01:00Z', 'open'],
  ['2027-01-11T02:00Z', 'closed'],
])('reads Sunday 18:00-02:00 at %s as %s', (time, expected) => {
  expect(getOpenStatus(SUNDAY_NIGHT, Date.parse(time)).state).toBe(expected);
});

it('uses the time zone of the place', () => {
  const vet = { hours: Array(7).fill('09:00-17:00'), timeZone: 'America/New_York' };

  expect(getOpenStatus(vet, Date.parse('2027-01-12T20:00Z')).state).toBe('open');
});

it.each([[[]], [['09:00-17:00']], [Array(7).fill('9 to 5')]])('reads %j as unknown', hours => {
  expect(getOpenStatus({ hours, timeZone: 'UTC' }, 0).state).toBe('unknown');
});

it('reports no closing time for a place that is always open', () => {
  const park = { hours: Array(7).fill('00:00-24:00'), timeZone: 'UTC' };

  expect(getOpenStatus(park, Date.UTC(2027, 0))).toEqual({ state: 'open', nextChange: null });
});

it('finds the next opening in the following week', () => {
  const store = { hours: ['08:00-12:00', '', '', '', '', '', ''], timeZone: 'UTC' };

  expect(getOpenStatus(store, Date.parse('2027-01-09T10:00Z')).nextChange).toMatchObject({
    dayOffset: 2,
    weekdayIndex: 0,
    minuteOfDay: 480,
  });
});

it('checks equal hours separately in each time zone', () => {
  const hours = Array(7).fill('09:00-17:00');
  const places = ['America/New_York', 'Europe/London'].map(timeZone => ({ hours, timeZone }));

  expect(places.map(createOpenChecker(Date.parse('2027-01-12T20:00Z')))).toEqual([true, false]);
});
