import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { AppDependencies } from '@/hooks/core/use-dependencies';

import { AppProviders } from './AppProviders';

const routes = require.context('../../app');

interface AppRootProps {
  dependencies: AppDependencies;
  /** Drawn above the app, inside its providers. */
  overlay?: ReactNode;
}

/** Every entry point renders this, and they differ only in what they pass. */
export function AppRoot({ dependencies, overlay }: AppRootProps): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routes} />
      {overlay}
    </AppProviders>
  );
}
