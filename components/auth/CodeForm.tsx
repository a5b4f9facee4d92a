import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { CODE_LIFETIME_MS, codeFormSchema } from '@/domain/auth/phone-code';
import { formatPhoneNumber } from '@/domain/auth/phone-number';
import { MINUTE_MS } from '@/domain/time/durations';
import { useBackHandler } from '@/hooks/core/use-back-handler';
import { useZodForm } from '@/hooks/core/use-zod-form';
import { createFormErrorHandler } from '@/hooks/session/form-errors';
import {
  type SentCode,
  useCodeRequest,
  useRemainingSeconds,
} from '@/hooks/session/use-code-request';
import { useCodeSignIn } from '@/hooks/session/use-sign-in';
import { showErrorToast, showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { CodeField } from './CodeField';
import { StepHeading } from './StepHeading';
import { SubmitFooter } from './SubmitFooter';

interface ResendButtonProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
}

function ResendButton({ sentCode, onResent }: ResendButtonProps): ReactNode {
  const seconds = useRemainingSeconds(sentCode.resendAt);
  const codeRequest = useCodeRequest({ onSent: onResent, onError: showErrorToast });

  async function resendCode(): Promise<void> {
    if (await codeRequest.run(sentCode.phone)) showToast(t('phoneSignIn.resent'));
  }

  return (
    <Button
      variant="link"
      label={seconds > 0 ? t('phoneSignIn.resendIn', { seconds }) : t('phoneSignIn.resend')}
      isDisabled={seconds > 0}
      isBusy={codeRequest.isPending}
      onPress={resendCode}
      style={styles.resend}
    />
  );
}

export function CodeForm({
  sentCode,
  onResent,
  onBack,
}: ResendButtonProps & { onBack: () => void }): ReactNode {
  const form = useZodForm(codeFormSchema, { code: '' });
  const signIn = useCodeSignIn(
    sentCode.phone,
    createFormErrorHandler(form.setError, {
      code_wrong: 'code',
      code_expired: 'code',
      code_used: 'code',
      code_locked: 'code',
    })
  );
  const submitForm = form.handleSubmit(({ code }) => signIn.run(code));
  useBackHandler(true, onBack);

  return (
    <Screen
      onBack={onBack}
      footer={
        <SubmitFooter
          control={form.control}
          label={t('common.continue')}
          isBusy={signIn.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <ScrollBody>
        <StepHeading
          title={t('phoneSignIn.codeTitle')}
          message={t('phoneSignIn.codeMessage', {
            phone: formatPhoneNumber(sentCode.phone),
            minutes: CODE_LIFETIME_MS / MINUTE_MS,
          })}
        />
        <CodeField form={form} onComplete={submitForm} />
        <ResendButton sentCode={sentCode} onResent={onResent} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ resend: { alignSelf: 'flex-start', marginTop: -SPACE.md } });
