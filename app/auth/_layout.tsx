import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppConfig } from '@/hooks/core/use-dependencies';
import { useUserId } from '@/hooks/session/session-store';
import { useTheme } from '@/theme/use-theme';

/** Signing in replaces the guest's screens with `onboarding`, and leaving that closes the stack. */
export default function AuthLayout(): ReactNode {
  const { colors } = useTheme();
  const { hasPhoneSignIn } = useAppConfig();
  const isGuest = useUserId() === null;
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
