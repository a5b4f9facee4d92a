import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';

import { logError } from './log';

export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', State]]>
>;

interface PersistedStoreOptions<State> {
  name: string;
  version: number;
  /** Parses the state of this version and of every earlier one. */
  schema: z.ZodType<State>;
  initialState: State;
}

function createValidatedStorage<State>(
  { version, schema }: PersistedStoreOptions<State>,
  getState: () => State
): PersistStorage<State> {
  const storedSchema = z.object({ version: z.number().max(version), state: schema });

  async function readValue(key: string): Promise<StorageValue<State> | null> {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return null;
    try {
      return { version, state: storedSchema.parse(JSON.parse(text)).state };
    } catch (error) {
      // The next write would overwrite a corrupt value, or one from a newer release.
      logError(`Stored value ${key} is unreadable and is kept as ${key}.unreadable`, error);
      await AsyncStorage.setItem(`${key}.unreadable`, text);
      return null;
    }
  }

  return {
    // After a rejection zustand never reports the store as hydrated, so its users would wait forever.
    getItem: key =>
      readValue(key).catch(error => {
        logError(`Reading stored value ${key} failed`, error);
        return { version, state: getState() };
      }),
    setItem: (key, value) =>
      AsyncStorage.setItem(key, JSON.stringify(value)).catch(error =>
        logError(`Writing stored value ${key} failed`, error)
      ),
    removeItem: key => AsyncStorage.removeItem(key),
  };
}

/**
 * A zustand store under its own AsyncStorage key, validated when it is read. Await
 * `store.persist.rehydrate()` before its first use, as `hooks/core/persisted-stores.ts` does.
 * A failed read or write is only logged, so it must not hold the only copy of a member's data.
 */
export function createPersistedStore<State>(
  options: PersistedStoreOptions<State>
): PersistedStore<State> {
  const { name, version, initialState } = options;
  const store: PersistedStore<State> = create<State>()(
    persist(() => initialState, {
      name: `outpaw.${name}`,
      version,
      storage: createValidatedStorage(options, () => store.getState()),
      merge: storedState => (storedState as State | undefined) ?? initialState,
      skipHydration: true,
    })
  );
  return store;
}
