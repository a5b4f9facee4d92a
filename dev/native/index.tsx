import type { LocationAdapter } from '@/adapters/location/types';
import { createNativeAdapters } from '@/adapters/native';
import { AppRoot } from '@/components/app/AppRoot';
import { registerBackgroundTasks } from '@/hooks/core/background-tasks';
import { createFirebaseClients } from '@/services/create-clients';
import { registerRootComponent } from 'expo';
import type { PropsWithChildren, ReactNode } from 'react';

import { connectToEmulators, DEV_CONFIG, getEmulatorOptions } from '../emulator-clients';
import { createDevClock } from '../fakes/clock';
import { createFakeConnectivity } from '../fakes/connectivity';
import { createFakeLocation } from '../fakes/location';
import { DevMenu } from '../menu/DevMenu';
import type { DeviceControls } from '../menu/DevMenuContent';
import { syncClockWithServer } from '../menu/sync-clock';
import { getCurrentStack } from '../stack';

const stack = getCurrentStack();
const firebase = connectToEmulators(createFirebaseClients(getEmulatorOptions(stack)), stack);
const nativeAdapters = createNativeAdapters(firebase);

const clock = createDevClock();
syncClockWithServer(firebase, clock);

// The connection follows the phone and the dev menu, whichever changed last.
const connectivity = createFakeConnectivity();
nativeAdapters.connectivity.subscribe(connectivity.setIsOnline);

// The position is the phone's until the dev menu moves it.
const fakeLocation = createFakeLocation(clock);
fakeLocation.setPermission('granted');
const location: LocationAdapter = { ...nativeAdapters.location };

const controls: DeviceControls = {
  setIsOnline: connectivity.setIsOnline,
  setClockOffset: clock.setOffset,
  setPosition(position) {
    Object.assign(location, fakeLocation);
    fakeLocation.setPosition(position);
  },
};
const dependencies = {
  firebase,
  config: DEV_CONFIG,
  adapters: { ...nativeAdapters, clock, connectivity, location },
};
registerBackgroundTasks(dependencies);

function DevWrapper({ children }: PropsWithChildren): ReactNode {
  return <DevMenu controls={controls}>{children}</DevMenu>;
}

function App(): ReactNode {
  return <AppRoot dependencies={dependencies} wrapper={DevWrapper} />;
}

registerRootComponent(App);
