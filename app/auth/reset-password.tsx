import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PasswordResetForm } from '@/components/auth/PasswordResetForm';

export default function PasswordResetScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <PasswordResetForm initialEmail={String(email)} />;
}
