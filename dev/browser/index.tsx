import '@expo/metro-runtime';

import type { LocationPermission } from '@/adapters/location/types';
import { createNativeMediaStore } from '@/adapters/media-store/native';
import { AppRoot } from '@/components/app/AppRoot';
import type { Coordinates } from '@/domain/geo/coordinates';
import { registerBackgroundTasks } from '@/hooks/core/background-tasks';
import { showToast } from '@/lib/toast';
import { createFirestore } from '@/services/create-firestore';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import type { PropsWithChildren, ReactNode } from 'react';

import { DEMO_POSITIONS } from '../demo-positions';
import { connectToEmulators, DEV_CONFIG, getEmulatorOptions } from '../emulator-clients';
import { createFakeAdapters } from '../fakes/adapters';
import { createFakeCalendar } from '../fakes/calendar';
import { createFakeLinks } from '../fakes/links';
import { DevMenu } from '../menu/DevMenu';
import type { DeviceControls } from '../menu/DevMenuContent';
import { syncClockWithServer } from '../menu/sync-clock';
import { getCurrentStack } from '../stack';
import { getTestEmail, TEST_PASSWORD } from '../test-logins';
import { findControlFaults } from './control-faults';
import { createBrowserDatePicker } from './date-picker';
import { createFontScaleSetter } from './font-scale';
import { createBrowserImagePicker } from './image-picker';
import { browserMap } from './map';

declare global {
  /** Set by a browser test before the app starts. It also hides the dev menu. */
  var deviceSetup: { position?: Coordinates | null; permission?: LocationPermission } | undefined;
}

const stack = getCurrentStack();
const app = initializeApp(getEmulatorOptions(stack));
const auth = initializeAuth(app, { persistence: browserLocalPersistence });
const firebase = connectToEmulators(
  { auth, db: createFirestore(app), liteDb: getLiteFirestore(app), functions: getFunctions(app) },
  stack
);

const adapters = {
  ...createFakeAdapters(),
  map: browserMap,
  links: createFakeLinks(request => showToast(`A phone would open ${request.split('\n')[0]}`)),
  calendar: createFakeCalendar(({ title }) =>
    showToast(`A phone would open its calendar for ${title}`)
  ),
  datePicker: createBrowserDatePicker(),
  imagePicker: createBrowserImagePicker(),
  mediaStore: createNativeMediaStore(firebase),
};
const { position = DEMO_POSITIONS['Lincoln Park'], permission = 'granted' } =
  globalThis.deviceSetup ?? {};
adapters.location.setPosition(position);
adapters.location.setPermission(permission);
adapters.notifications.setShowListener(({ title, body }) => showToast(`${title}: ${body}`));
syncClockWithServer(firebase, adapters.clock);

const controls: DeviceControls = {
  setIsOnline: adapters.connectivity.setIsOnline,
  setClockOffset: adapters.clock.setOffset,
  setPosition: adapters.location.setPosition,
};
const dependencies = { firebase, config: DEV_CONFIG, adapters };
registerBackgroundTasks(dependencies);

// Browser tests drive the device through this.
Object.assign(globalThis, {
  device: {
    adapters,
    router,
    findControlFaults,
    setFontScale: createFontScaleSetter(),
    logFirestoreMessages: () => setLogLevel('debug'),
    async signIn(userId: string) {
      await signInWithEmailAndPassword(auth, getTestEmail(userId), TEST_PASSWORD);
    },
  },
});

function DevWrapper({ children }: PropsWithChildren): ReactNode {
  return globalThis.deviceSetup ? children : <DevMenu controls={controls}>{children}</DevMenu>;
}

function App(): ReactNode {
  return <AppRoot dependencies={dependencies} wrapper={DevWrapper} />;
}

registerRootComponent(App);
