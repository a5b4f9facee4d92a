import { assertRsvpChange, hasAttended, opensSpot } from './rules';
import { buildEvent } from '../../dev/builders';

const NOW = 1_000_000;
const UPCOMING = { startAt: NOW + 1, endAt: NOW + 2 };
const ENDED = { startAt: NOW - 1, endAt: NOW };
const FULL = { capacity: 1, goingCount: 1 };

function createChange(previousState, nextState) {
  return { userId: 'member', previousState, nextState };
}

describe('assertRsvpChange', () => {
  it.each([
    ['event_full', FULL, 'interested', 'going'],
    ['rsvp_by_host', { hostId: 'member' }, null, 'going'],
    ['rsvp_after_end', ENDED, null, 'going'],
    ['rsvps_closed', { status: 'pending' }, null, 'interested'],
    ['rsvps_closed', { status: 'cancelled' }, 'interested', 'going'],
    ['rsvps_closed', { isHidden: true }, null, 'going'],
  ])('throws %s for %j from %s to %s', (reason, fields, previousState, nextState) => {
    const event = buildEvent({ ...UPCOMING, ...fields });

    expect(() => assertRsvpChange(event, createChange(previousState, nextState), NOW)).toThrow(
      expect.objectContaining({ reason })
    );
  });

  it.each([
    [FULL, null, 'interested'],
    [FULL, 'going', 'going'],
    [{ startAt: NOW - 1 }, null, 'going'],
    [{ status: 'pending' }, 'going', 'going'],
    [{ status: 'removed' }, 'going', null],
  ])('allows %j from %s to %s', (fields, previousState, nextState) => {
    const event = buildEvent({ ...UPCOMING, ...fields });

    expect(() =>
      assertRsvpChange(event, createChange(previousState, nextState), NOW)
    ).not.toThrow();
  });
});

it.each([
  [true, FULL, 'going'],
  [false, FULL, 'interested'],
  [false, { capacity: 2, goingCount: 1 }, 'going'],
  [false, { ...FULL, ...ENDED }, 'going'],
  [false, { ...FULL, status: 'cancelled' }, 'going'],
])('opensSpot is %s for %j when a %s member leaves', (expected, fields, previousState) => {
  const event = buildEvent({ ...UPCOMING, ...fields });

  expect(opensSpot(event, createChange(previousState, null), NOW)).toBe(expected);
});

it.each([
  [true, 'host', ENDED],
  [true, 'going', ENDED],
  [false, 'interested', ENDED],
  [false, 'going', UPCOMING],
  [false, 'going', { ...ENDED, status: 'cancelled' }],
])('hasAttended is %s for the role %s and %j', (expected, role, fields) => {
  expect(hasAttended(buildEvent(fields), role, NOW)).toBe(expected);
});
