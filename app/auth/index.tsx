import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { LegalLinks } from '@/components/auth/LegalLinks';
import { StepHeading } from '@/components/auth/StepHeading';
import { WelcomeLayout } from '@/components/auth/WelcomeLayout';
import { Button } from '@/components/ui/Button';
import { useAppConfig } from '@/hooks/core/use-dependencies';
import { useSignInPromptStore } from '@/hooks/session/sign-in-prompt-store';
import { t } from '@/locales/translate';

export default function WelcomeScreen(): ReactNode {
  const { hasPhoneSignIn } = useAppConfig();
  const prompt = useSignInPromptStore(state => state.prompt);
  const isFocused = useIsFocused();
  return (
    <WelcomeLayout>
      {isFocused && <StatusBar style="light" />}
      <StepHeading title={t('signIn.headline')} message={prompt ?? t('signIn.defaultPrompt')} />
      <Button
        label={t('signIn.withEmail')}
        icon="email-outline"
        onPress={() => router.push('/auth/email')}
      />
      {hasPhoneSignIn && (
        <Button
          variant="outline"
          label={t('signIn.withPhone')}
          icon="cellphone"
          onPress={() => router.push('/auth/phone')}
        />
      )}
      <LegalLinks />
    </WelcomeLayout>
  );
}
