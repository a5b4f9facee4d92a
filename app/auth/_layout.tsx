import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsSessionExpired } from '@/hooks/core/session-expiry-store';
import { useAppConfig } from '@/hooks/core/use-dependencies';
import { useUserId } from '@/hooks/session/session-store';
import { useEndExpiredSessionOnUnmount } from '@/hooks/session/use-session-sync';
import { useTheme } from '@/theme/use-theme';

/** Signing in replaces the guest's screens with `onboarding`, and leaving that closes the stack. */
export default function AuthLayout(): ReactNode {
  const { colors } = useTheme();
  const { hasPhoneSignIn } = useAppConfig();
  const isSessionExpired = useIsSessionExpired();
  const isGuest = useUserId() === null || isSessionExpired;
  useEndExpiredSessionOnUnmount();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Protected guard={isGuest}>
        <Stack.Screen name="index" />
        <Stack.Screen name="email" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
      <Stack.Protected guard={isGuest && hasPhoneSignIn}>
        <Stack.Screen name="phone" />
      </Stack.Protected>
      <Stack.Protected guard={!isGuest}>
        <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}
