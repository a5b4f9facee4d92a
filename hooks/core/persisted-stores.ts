import { useSearchStore } from '../location/search-store';
import { useMapSnapshotStore } from '../map/map-snapshot-store';
import { useSessionStore } from '../session/session-store';

/** Reads the stores that the first screen needs. A feature restores its other stores itself. */
export async function restoreStores(): Promise<void> {
  const stores = [useSessionStore, useSearchStore, useMapSnapshotStore];
  await Promise.all(stores.map(store => store.persist.rehydrate()));
}
