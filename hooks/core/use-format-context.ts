import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/time/durations';
import { readDevicePreferences } from '@/lib/device-preferences';
import type { FormatContext } from '@/lib/format/time';

import { useAdapters } from './use-dependencies';

export const FormatContextValue = createContext<FormatContext | null>(null);

/** The time and the device's units. It changes each minute, so badges follow the clock. */
export function useFormatContext(): FormatContext {
  const context = use(FormatContextValue);
  if (!context) throw new Error('FormatContextValue has no provider; render AppProviders');
  return context;
}

/** For rendering. An action reads the exact time from `useAdapters().clock`. */
export function useNow(): number {
  return useFormatContext().now;
}

export function useTickingFormatContext(): FormatContext {
  const { clock } = useAdapters();
  const [context, setContext] = useState(() => ({
    ...readDevicePreferences(),
    now: clock.getNow(),
  }));

  useEffect(() => {
    function refreshContext(): void {
      setContext({ ...readDevicePreferences(), now: clock.getNow() });
    }
    const unsubscribe = clock.subscribe(MINUTE_MS, refreshContext);
    const subscription = AppState.addEventListener('change', refreshContext);
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [clock]);

  return context;
}
