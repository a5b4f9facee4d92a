import {
  createEventFormSchema,
  getCopyFormValues,
  getEditFormValues,
  getNewFormValues,
  toEventDraft,
} from './form';
import { buildEvent } from '../../dev/builders';
import { toLocalDate } from '../time/local-time';

const NOW = Date.parse('2027-03-01T12:00Z');
const VALUES = { ...getNewFormValues({ lat: 41.92, lng: -87.65 }, null, NOW), title: 'Puppy hour' };

function listInvalidFields(values, editedEvent = null) {
  const { error } = createEventFormSchema(editedEvent, () => NOW).safeParse(values);
  return error?.issues.map(issue => issue.path[0]) ?? [];
}

it.each([
  ['', null],
  [' 12 ', 12],
  ['１２', 12],
  ['1,000', 1000],
])('reads the capacity %j as %j', (capacity, expectedCapacity) => {
  expect(toEventDraft({ ...VALUES, capacity }).capacity).toBe(expectedCapacity);
});

it.each(['0', '-1', '2.5', '1e2', 'ten', '10001'])('refuses the capacity %j', capacity => {
  expect(listInvalidFields({ ...VALUES, capacity })).toEqual(['capacity']);
});

it('reports a time error together with a text error', () => {
  expect(listInvalidFields({ ...VALUES, title: '', end: VALUES.start })).toEqual(['title', 'end']);
});

it('refuses a capacity below goingCount', () => {
  const event = buildEvent({ startAt: Date.parse('2027-03-05T16:00Z'), goingCount: 3 });

  expect(listInvalidFields({ ...getEditFormValues(event), capacity: '2' }, event)).toEqual([
    'capacity',
  ]);
});

it.each([
  ['2027-01-09T16:00Z', '2027-03-06'],
  ['2027-03-06T16:00Z', '2027-03-13'],
])('copies an event of %s to the same time on %s', (startText, expectedDate) => {
  const { start } = getCopyFormValues(buildEvent({ startAt: Date.parse(startText) }), NOW);

  expect([toLocalDate(start.epochDay), start.minuteOfDay]).toEqual([expectedDate, 600]);
});
