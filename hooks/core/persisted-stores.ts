import { useSearchStore } from '../location/search-store';
import { restoreMapSnapshot } from '../map/map-snapshot-store';
import { useSessionStore } from '../session/session-store';

/** Reads the stores that the first screen needs. A feature restores its other stores itself. */
export async function restoreStores(): Promise<void> {
  await Promise.all([
    useSessionStore.persist.rehydrate(),
    useSearchStore.persist.rehydrate(),
    restoreMapSnapshot(),
  ]);
}
