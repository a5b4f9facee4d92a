import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { BackgroundSync } from '@/components/app/BackgroundSync';
import { ConfirmationSheet } from '@/components/app/ConfirmationSheet';
import { ConnectionFrame } from '@/components/app/ConnectionFrame';
import { OverlayHost } from '@/components/app/OverlayHost';
import { ToastHost } from '@/components/app/ToastHost';
import { ReportSheetHost } from '@/components/safety/ReportSheetHost';
import { useTheme } from '@/theme/use-theme';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

// A screen opened from a link gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <ConnectionFrame>
      <StatusBar style="auto" />
      <OverlayHost>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        />
      </OverlayHost>
      <BackgroundSync />
      <ConfirmationSheet />
      <ReportSheetHost />
      <ToastHost />
    </ConnectionFrame>
  );
}
