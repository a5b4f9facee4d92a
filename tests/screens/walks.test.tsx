import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { getCalendars } from 'expo-localization';

import { insertMember } from '@/dev/inserts';
import { buildWalk, insertWalks } from '@/dev/walk-inserts';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { useActiveWalkStore } from '@/hooks/walks/active-walk-store';
import { enqueueChange } from '@/hooks/walks/queue-store';
import { closeApp, renderApp, server } from '@/tests/support/render-app';
import {
  createDevice,
  NOW,
  pressButton,
  readServerDates,
  readServerWalks,
  startWalk,
  walkDistance,
} from '@/tests/support/walks';

const [defaultCalendar] = getCalendars();

function setTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ ...defaultCalendar, timeZone }]);
}

async function openWalks(member, deviceOptions) {
  return (await renderApp({ url: '/walks', member, adapters: createDevice(deviceOptions) }))
    .adapters;
}

function enqueueWalk(member, overrides) {
  const walk = buildWalk({ userId: member.id, startedAt: NOW - HOUR_MS, ...overrides });
  return enqueueChange({ walk, isDeleted: false, syncedWalk: null });
}

function waitForServerWalks(member, expected) {
  return waitFor(async () => expect(await readServerWalks(member)).toMatchObject(expected));
}

afterEach(() => setTimeZone(defaultCalendar.timeZone));

it('saves the same walk and 800 m after the app was killed', async () => {
  const member = await insertMember(server);
  const adapters = await openWalks(member);
  await startWalk();
  await walkDistance(adapters, 800);
  const { id } = useActiveWalkStore.getState().walk;

  await openWalks(member, { now: NOW + HOUR_MS });
  await pressButton('Resume or save');
  await pressButton('Save walk');

  await waitForServerWalks(member, [{ id, distanceM: 800 }]);
});

it('runs the tracker only while the walk is recording', async () => {
  const { walkTracker } = await openWalks(await insertMember(server));
  await startWalk();
  await waitFor(() => expect(walkTracker.getIsStarted()).toBe(true));

  await pressButton('Pause');

  await waitFor(() => expect(walkTracker.getIsStarted()).toBe(false));
});

it('shows a running walk on another tab', async () => {
  await openWalks(await insertMember(server));
  await startWalk();

  await pressButton('Back');
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));

  expect(screen.getByLabelText('Walk in progress')).toBeOnTheScreen();
});

it('celebrates a streak that grows through a walk that is still waiting to sync', async () => {
  const member = await insertMember(server);
  await insertWalks(server, member.id, [buildWalk({ userId: member.id, startedAt: NOW - DAY_MS })]);
  const adapters = await openWalks(member);
  await screen.findByText('1-day streak');
  act(() => adapters.connectivity.setIsOnline(false));

  await startWalk();
  await walkDistance(adapters, 800);
  await pressButton('Finish');

  expect(await screen.findByText('2-day streak!')).toBeOnTheScreen();
});

it('dates a walk in the zone that the device has at its start', async () => {
  const member = await insertMember(server);
  setTimeZone('Asia/Tokyo');
  await openWalks(member, { now: Date.parse('2027-01-12T22:00Z') });

  setTimeZone('America/Toronto');
  await startWalk();
  await pressButton('Finish');

  await waitForServerWalks(member, [{ localDate: '2027-01-12' }]);
});

it('says that it records time only when location is denied', async () => {
  await openWalks(await insertMember(server), { permission: 'blocked' });

  await startWalk();

  expect(await screen.findByText(/this walk records time only/)).toBeOnTheScreen();
});

it('ends a walk left running for hours where the member stopped moving', async () => {
  const member = await insertMember(server);
  const adapters = await openWalks(member);
  await startWalk();
  await walkDistance(adapters, 800);
  act(() => adapters.clock.setNow(NOW + 6 * HOUR_MS));

  await pressButton('Finish');
  await screen.findByText('When did you finish?');
  await pressButton('Save walk');

  await waitForServerWalks(member, [{ durationSec: expect.closeTo(600, -2), distanceM: 800 }]);
});

it('keeps a queued walk hidden and unsent until its member returns', async () => {
  const [owner, other] = await Promise.all([insertMember(server), insertMember(server)]);
  await enqueueWalk(owner);

  await openWalks(other);
  await screen.findByText('No walks yet');
  expect(await readServerWalks(owner)).toEqual([]);
  await openWalks(owner);

  await waitForServerWalks(owner, [{ userId: owner.id }]);
});

it('starts with a whole queue when the map cache is corrupt', async () => {
  const member = await insertMember(server);
  await Promise.all([enqueueWalk(member), enqueueWalk(member)]);
  closeApp();
  await AsyncStorage.setItem('outpaw.mapSnapshot', '{"state":');

  await openWalks(member, { isOnline: false });

  await waitFor(() => expect(screen.getAllByText('Waiting to sync')).toHaveLength(2));
});

it('shows a refused walk with the reason and syncs the others', async () => {
  const member = await insertMember(server);
  // The rules refuse a walk whose userId differs from its path.
  const value = { walk: buildWalk({ id: 'refused', userId: 'other' }), isDeleted: false };
  await AsyncStorage.setItem(
    `outpaw.walks.${member.id}.queue.refused`,
    JSON.stringify({ version: 1, value: { ...value, syncedWalk: null, refusalReason: null } })
  );
  await enqueueWalk(member, { id: 'accepted' });

  await openWalks(member);

  expect(await screen.findByText(/^Not synced\. You can’t do that/)).toBeOnTheScreen();
  await waitForServerWalks(member, [{ id: 'accepted' }]);
});

it('charts a week that lies beyond the first page', async () => {
  const member = await insertMember(server);
  // Two walks a day from 3 January backwards put the week of 30 November on the second page.
  const walks = range(120).map(index =>
    buildWalk({ userId: member.id, startedAt: NOW - (7 + Math.floor(index / 2)) * DAY_MS })
  );
  await insertWalks(server, member.id, [
    ...walks,
    buildWalk({ userId: member.id, startedAt: NOW }),
  ]);

  await openWalks(member);

  expect(await screen.findByLabelText('Week of 30 Nov: 2 h 20 min')).toBeOnTheScreen();
});

describe('a synced walk', () => {
  async function openMenu() {
    const member = await insertMember(server);
    await insertWalks(server, member.id, [
      buildWalk({ userId: member.id, startedAt: NOW - HOUR_MS }),
    ]);
    await openWalks(member);
    await pressButton(/^Today, 11am/);
    await pressButton(/^More options/);
    return member;
  }

  it('takes an edited distance typed with a comma', async () => {
    const member = await openMenu();

    await pressButton('Edit walk');
    fireEvent.changeText(await screen.findByLabelText('Distance in km'), '2,5');
    await pressButton('Save walk');

    await waitForServerWalks(member, [{ distanceM: 2500, durationSec: 600 }]);
  });

  it('leaves the streak when it is deleted', async () => {
    const member = await openMenu();

    await pressButton('Delete walk');
    await pressButton('Delete');

    expect(await screen.findByText('Start a streak')).toBeOnTheScreen();
    await waitFor(async () => expect(await readServerDates(member)).toEqual([]));
  });
});
