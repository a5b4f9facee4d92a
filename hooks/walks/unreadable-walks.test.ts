import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildWalk } from '@/dev/walk-inserts';

import { enqueueChange, useWalkQueueStore } from './queue-store';
import { countUnreadableWalks, discardUnreadableWalks } from './unreadable-walks';

const USER_ID = 'member';
const READABLE_KEY = 'outpaw.walks.member.queue.readable';

beforeEach(async () => {
  useWalkQueueStore.setState({}, true);
  await AsyncStorage.clear();
  const walk = buildWalk({ id: 'readable', userId: USER_ID });
  await enqueueChange({ walk, isDeleted: false, syncedWalk: null });
});

it.each([
  ['a corrupt queued walk', 'member.queue.corrupt', '{"version":', 1],
  ['a queued walk from a newer release', 'member.queue.newer', '{"version":2,"value":{}}', 1],
  ['a corrupt walk in progress', 'member.active.walk', '{"version":', 1],
  ["another account's corrupt walk", 'other.queue.corrupt', '{"version":', 0],
])('counts %s', async (_description, key, text, expectedCount) => {
  await AsyncStorage.setItem(`outpaw.walks.${key}`, text);

  expect(await countUnreadableWalks(USER_ID)).toBe(expectedCount);
});

it('discards only the unreadable walks', async () => {
  await AsyncStorage.setItem('outpaw.walks.member.queue.corrupt', '{"version":');

  await discardUnreadableWalks(USER_ID);

  expect(await AsyncStorage.getAllKeys()).toEqual([READABLE_KEY]);
});
