// Renders the whole app against the emulators. Tests share one database and run in parallel, so
// each creates its own members and uses its own area from `createArea`.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { AppProviders } from '@/components/app/AppProviders';
import { DEV_CONFIG } from '@/dev/emulator-clients';
import { createFakeAdapters } from '@/dev/fakes/adapters';
import { createNodeClients } from '@/dev/node-clients';
import { createDevContext } from '@/dev/server-context';
import { getStack } from '@/dev/stack';
import { getTestEmail, TEST_PASSWORD } from '@/dev/test-logins';
import { registerBackgroundTasks } from '@/hooks/core/background-tasks';
import { useConfirmationStore } from '@/hooks/core/confirmation-store';
import { usePositionStore } from '@/hooks/location/position-store';
import { useMapFilterStore } from '@/hooks/map/filter-store';
import { usePlaceFilterStore } from '@/hooks/places/filter-store';
import { useTileStore } from '@/hooks/places/tile-store';
import { useSessionStore } from '@/hooks/session/session-store';

const stack = getStack('test');

/** The server's view of the database that the app uses. Pass it to the functions in `dev/inserts`. */
export const server = createDevContext(stack);

// Loaded here, so that compiling the app does not count against the first test's timeout.
const routes = getMockContext('./app');
routes.keys().forEach(routes);

const openClients = [];
const memoryStores = new Set([
  useMapFilterStore,
  usePlaceFilterStore,
  useConfirmationStore,
  usePositionStore,
  useTileStore,
]);
let renderedApp = null;

/** Registers zustand stores that a feature's tests need reset whenever the app closes. */
export function resetOnClose(...stores) {
  stores.forEach(store => memoryStores.add(store));
}

/** A random point in the US Central time zone, far from any other test's. */
export function createArea() {
  return { lat: 33 + Math.random() * 13, lng: -98 + Math.random() * 8 };
}

/** Firebase clients for another device, to call services as `member` without a screen. */
export async function connectAs(member) {
  const firebase = createNodeClients(stack, 'firestoreProxy');
  openClients.push(firebase);
  if (member)
    await signInWithEmailAndPassword(firebase.auth, getTestEmail(member.id), TEST_PASSWORD);
  return firebase;
}

/** Ends the app as the system would: memory is lost and AsyncStorage stays. */
export function closeApp() {
  renderedApp?.unmount();
  renderedApp = null;
  memoryStores.forEach(store => store.setState(store.getInitialState(), true));
  onlineManager.setOnline(true);
}

/**
 * Starts the app at `url`, signed in as `member` and located at `position` when they are given.
 * `adapters` is a device from `createFakeAdapters`, for a test that prepares one. `reroute` can
 * point the Firebase clients at a proxy before their first request.
 */
export async function renderApp({
  url = '/',
  member,
  position,
  adapters = createFakeAdapters(),
  reroute,
} = {}) {
  closeApp();
  const firebase = await connectAs(member);
  reroute?.(firebase);
  if (member) useSessionStore.setState({ userId: member.id, role: member.role });
  if (position) {
    adapters.location.setPermission('granted');
    adapters.location.setPosition(position);
  }
  const dependencies = { firebase, adapters, config: DEV_CONFIG };
  registerBackgroundTasks(dependencies);

  // renderRouter would turn on fake timers, which stall the Firebase SDK.
  renderedApp = render(
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routes} location={url} />
    </AppProviders>
  );
  await screen.findByTestId('root-layout');
  return { adapters, firebase };
}

afterEach(async () => {
  closeApp();
  await Promise.all(openClients.splice(0).map(({ auth }) => deleteApp(auth.app)));
  await AsyncStorage.clear();
});

afterAll(() => server.db.terminate());
