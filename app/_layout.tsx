import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { BackgroundSync } from '@/components/app/BackgroundSync';
import { ConfirmationSheet } from '@/components/app/ConfirmationSheet';
import { ConnectionFrame } from '@/components/app/ConnectionFrame';
import { NavigationTheme } from '@/components/app/NavigationTheme';
import { OverlayHost } from '@/components/app/OverlayHost';
import { ToastHost } from '@/components/app/ToastHost';
import { ReportSheetHost } from '@/components/safety/ReportSheetHost';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

// A screen opened from a link gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <ConnectionFrame>
      <StatusBar style="auto" />
      <OverlayHost>
        <NavigationTheme>
          <Stack screenOptions={{ headerShown: false }} />
        </NavigationTheme>
      </OverlayHost>
      <BackgroundSync />
      <ConfirmationSheet />
      <ReportSheetHost />
      <ToastHost />
    </ConnectionFrame>
  );
}
