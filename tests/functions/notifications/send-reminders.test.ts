import { range } from 'es-toolkit';

import { buildRsvp, insertRsvp } from '@/dev/attendance-inserts';
import { insertEvent, insertMember } from '@/dev/inserts';
import { getReminderKey } from '@/domain/reminders/reminders';
import { MINUTE_MS } from '@/domain/time/durations';
import { getRsvps } from '@/functions/src/core/collections';
import { RUN_TIME_LIMIT_MS, sendDueReminders } from '@/functions/src/notifications/send-reminders';
import { insertDevice, readPushes } from '@/tests/support/notifications';
import { server } from '@/tests/support/server';

const START_AT = Date.parse('2027-01-17T00:00:00Z');

async function insertAttendance({ reminderMinutes = 60, state = 'going', ...eventFields } = {}) {
  const member = await insertMember(server, {}, { reminderMinutes });
  const event = await insertEvent(server, { startAt: START_AT, ...eventFields });
  await insertRsvp(server, event, member.id, { state });
  return { member, event, device: await insertDevice(server, member) };
}

async function runJobAt(...minutesBeforeStart) {
  for (const minutes of minutesBeforeStart) {
    await sendDueReminders.run({ ...server, now: START_AT - minutes * MINUTE_MS });
  }
}

it.each([15, 60, 1440])('pushes %i minutes before the start', async reminderMinutes => {
  const { device } = await insertAttendance({ reminderMinutes });

  await runJobAt(reminderMinutes + 1, reminderMinutes);

  expect(await readPushes(server, device)).toMatchObject([{ text: 'Starts Sat 16 Jan at 6pm.' }]);
});

it('pushes nothing before the member’s lead time', async () => {
  const { device } = await insertAttendance();

  await runJobAt(1440, 120, 61);

  expect(await readPushes(server, device)).toEqual([]);
});

it('pushes once, and only to the device without the local reminder', async () => {
  const { member, event, device } = await insertAttendance();
  const localDevice = await insertDevice(server, member, {
    localReminders: [getReminderKey(event)],
  });

  await runJobAt(60, 60, 30, 15);

  expect(await readPushes(server, device)).toHaveLength(1);
  expect(await readPushes(server, localDevice)).toEqual([]);
});

it('pushes to a device whose local reminder was for an earlier start time', async () => {
  const { member, event } = await insertAttendance();
  const earlierKey = getReminderKey({ ...event, startAt: START_AT - 120 * MINUTE_MS });
  const device = await insertDevice(server, member, { localReminders: [earlierKey] });

  await runJobAt(60);

  expect(await readPushes(server, device)).toHaveLength(1);
});

it.each([
  { reminderMinutes: 0 },
  { state: 'interested' },
  { status: 'cancelled' },
  { status: 'pending' },
  { isHidden: true },
])('pushes nothing for %j', async overrides => {
  const { device } = await insertAttendance(overrides);

  await runJobAt(60, 15);

  expect(await readPushes(server, device)).toEqual([]);
});

it('catches up after missed runs', async () => {
  const { device } = await insertAttendance();

  await runJobAt(90, 40);

  expect(await readPushes(server, device)).toHaveLength(1);
});

it('pushes nothing once the event has started', async () => {
  const { device } = await insertAttendance();

  await runJobAt(90, 0);

  expect(await readPushes(server, device)).toEqual([]);
});

it('reads an RSVP made after its lead time only at the next lead time', async () => {
  await runJobAt(300);
  const { device } = await insertAttendance({ reminderMinutes: 1440 });

  await runJobAt(121);
  expect(await readPushes(server, device)).toEqual([]);
  await runJobAt(120);
  expect(await readPushes(server, device)).toHaveLength(1);
});

it('pushes once for overlapping runs', async () => {
  const { device } = await insertAttendance();

  await Promise.all([runJobAt(60), runJobAt(59)]);

  expect(await readPushes(server, device)).toHaveLength(1);
});

describe('a run that reaches its time limit', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Resolves with the device of a member whose RSVP is on the second page. */
  async function insertTwoPages() {
    const { event, device } = await insertAttendance({ reminderMinutes: 15 });
    const batch = server.db.batch();
    // These ids sort before any UUID.
    for (const userId of range(200).map(index => `0-${index}`)) {
      batch.set(getRsvps(server.db, event.id).doc(userId), buildRsvp(event, userId));
    }
    await batch.commit();
    return device;
  }

  function runOnePageAt(minutesBeforeStart) {
    jest.spyOn(performance, 'now').mockReturnValueOnce(-RUN_TIME_LIMIT_MS);
    return runJobAt(minutesBeforeStart);
  }

  it('stops after its current page', async () => {
    const device = await insertTwoPages();

    await runOnePageAt(15);

    expect(await readPushes(server, device)).toEqual([]);
  });

  it('is continued by the next run', async () => {
    const device = await insertTwoPages();
    await runOnePageAt(15);

    await runOnePageAt(14);

    expect(await readPushes(server, device)).toHaveLength(1);
  });
});
