import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createPersistedStore } from './persisted-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('./log');

function createCounterStore() {
  const schema = z.object({ count: z.number() });
  return createPersistedStore({ name: 'counter', version: 1, schema, initialState: { count: 0 } });
}

beforeEach(() => AsyncStorage.clear());

it('restores the stored state', async () => {
  await createCounterStore().setState({ count: 3 });
  const store = createCounterStore();

  await store.persist.rehydrate();

  expect(store.getState()).toEqual({ count: 3 });
});

it('keeps a copy of a value from a newer release', async () => {
  const text = JSON.stringify({ version: 2, state: { count: 3 } });
  await AsyncStorage.setItem('outpaw.counter', text);

  await createCounterStore().persist.rehydrate();

  expect(await AsyncStorage.getItem('outpaw.counter.unreadable')).toBe(text);
});

describe('after a failed read', () => {
  beforeEach(() => {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  });

  it('reports the store as hydrated', async () => {
    const store = createCounterStore();

    await store.persist.rehydrate();

    expect(store.persist.hasHydrated()).toBe(true);
  });

  it('keeps the state that is in memory', async () => {
    const store = createCounterStore();
    await store.setState({ count: 3 });

    await store.persist.rehydrate();

    expect(store.getState()).toEqual({ count: 3 });
  });
});
