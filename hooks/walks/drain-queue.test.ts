import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { insertMember } from '@/dev/inserts';
import { buildWalk, insertWalks } from '@/dev/walk-inserts';
import { commitWalkChange } from '@/services/walks';
import { closeApp, connectAs, server } from '@/tests/support/render-app';
import { NOW, readServerDates, readServerWalks } from '@/tests/support/walks';

import { drainQueue } from './drain-queue';
import { dequeueChange, enqueueChange, loadQueue } from './queue-store';

let member, firebase, walk;

function enqueueWalk(fields = {}, isDeleted = false) {
  return enqueueChange({ walk: { ...walk, ...fields }, isDeleted, syncedWalk: null });
}

function drainMemberQueue() {
  return drainQueue({ firebase, queryClient: new QueryClient(), userId: member.id });
}

beforeEach(async () => {
  member = await insertMember(server);
  firebase = await connectAs(member);
  walk = buildWalk({ userId: member.id, startedAt: NOW });
});

it('stores one walk when the app is killed between the write and the dequeue', async () => {
  await enqueueWalk();
  await commitWalkChange(firebase, member.id, { walk, isDeleted: false });
  closeApp();

  await drainMemberQueue();

  expect(await readServerWalks(member)).toEqual([walk]);
  expect(await readServerDates(member)).toEqual(['2027-01-10']);
  expect(await loadQueue(member.id)).toEqual([]);
});

it('sends the last state of a walk edited while queued', async () => {
  await enqueueWalk();
  await enqueueWalk({ localDate: '2027-01-09' });

  await drainMemberQueue();

  expect(await readServerWalks(member)).toEqual([{ ...walk, localDate: '2027-01-09' }]);
  expect(await readServerDates(member)).toEqual(['2027-01-09']);
});

it('stores nothing for a walk deleted while queued', async () => {
  await enqueueWalk();
  await enqueueWalk({}, true);

  await drainMemberQueue();

  expect(await readServerWalks(member)).toEqual([]);
  expect(await loadQueue(member.id)).toEqual([]);
});

it('keeps an edit that was queued while the earlier state was being sent', async () => {
  await enqueueWalk();
  const [sent] = await loadQueue(member.id);
  await enqueueWalk({ distanceM: 5 });

  await dequeueChange(member.id, sent);

  expect(await loadQueue(member.id)).toMatchObject([{ walk: { distanceM: 5 }, syncedWalk: walk }]);
});

it('does not write a state whose request has timed out', async () => {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  const request = commitWalkChange(firebase, member.id, { walk, isDeleted: false });
  const [expireRequest] = setTimeoutSpy.mock.lastCall;
  setTimeoutSpy.mockRestore();

  expireRequest();
  await expect(request).rejects.toMatchObject({ reason: 'unreachable' });
  // This transaction starts later, so the abandoned one has ended by the time it commits.
  const laterWalk = { ...walk, id: 'later' };
  await commitWalkChange(firebase, member.id, { walk: laterWalk, isDeleted: false });

  expect(await readServerWalks(member)).toEqual([laterWalk]);
});

it('sends the other walks when one queued value is unreadable', async () => {
  await AsyncStorage.setItem(`outpaw.walks.${member.id}.queue.corrupt`, '{"version":');
  await enqueueWalk();
  closeApp();

  await drainMemberQueue();

  expect(await readServerWalks(member)).toEqual([walk]);
});

it('keeps a walk waiting while Auth has another member', async () => {
  await enqueueWalk();
  firebase = await connectAs(await insertMember(server));

  await drainMemberQueue();

  expect(await loadQueue(member.id)).toMatchObject([{ refusalReason: null }]);
});

it('keeps a date when one device deletes its walk and another adds one', async () => {
  await insertWalks(server, member.id, [walk]);
  const secondDevice = await connectAs(member);

  await Promise.all([
    commitWalkChange(firebase, member.id, { walk, isDeleted: true }),
    commitWalkChange(secondDevice, member.id, { walk: { ...walk, id: 'added' }, isDeleted: false }),
  ]);

  expect(await readServerDates(member)).toEqual(['2027-01-10']);
});
