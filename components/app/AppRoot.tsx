import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppDependencies } from '@/hooks/core/use-dependencies';

import { AppProviders } from './AppProviders';

const routes = require.context('../../app');

// Otherwise the splash screen gives way to an empty view while the stored state is read.
void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  dependencies: AppDependencies;
  /** Rendered around the routes, inside the providers and the navigation container. */
  wrapper?: ComponentType<PropsWithChildren>;
}

function AppContent({ wrapper }: Pick<AppRootProps, 'wrapper'>): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return <ExpoRoot context={routes} wrapper={wrapper} />;
}

/** Every entry point renders this, and they differ only in what they pass. */
export function AppRoot({ dependencies, wrapper }: AppRootProps): ReactNode {
  // Android draws a map pin as a bitmap, which would lack an icon that loads later.
  const [isFontLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  return (
    <SafeAreaProvider>
      <AppProviders dependencies={dependencies}>
        {(isFontLoaded || fontError) && <AppContent wrapper={wrapper} />}
      </AppProviders>
    </SafeAreaProvider>
  );
}
