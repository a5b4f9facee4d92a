import { PortalProvider } from '@gorhom/portal';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { restoreStores } from '@/hooks/core/persisted-stores';
import { type AppDependencies, DependenciesContext } from '@/hooks/core/use-dependencies';
import { FormatContextValue, useTickingFormatContext } from '@/hooks/core/use-format-context';
import { createPersistOptions, createQueryClient } from '@/lib/query-client';

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

function FormatProvider({ children }: { children: ReactNode }): ReactNode {
  return <FormatContextValue value={useTickingFormatContext()}>{children}</FormatContextValue>;
}

/** Renders `children` once the stored state has been read. */
export function AppProviders({ dependencies, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  const [areStoresRestored, setAreStoresRestored] = useState(false);
  const [areQueriesRestored, setAreQueriesRestored] = useState(false);
  useEffect(() => {
    void restoreStores().then(() => setAreStoresRestored(true));
  }, []);

  return (
    <DependenciesContext value={dependencies}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
        onSuccess={() => setAreQueriesRestored(true)}
        onError={() => setAreQueriesRestored(true)}
      >
        <GestureHandlerRootView>
          <KeyboardProvider>
            <PortalProvider shouldAddRootHost={false}>
              <FormatProvider>{areStoresRestored && areQueriesRestored && children}</FormatProvider>
            </PortalProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </PersistQueryClientProvider>
    </DependenciesContext>
  );
}
