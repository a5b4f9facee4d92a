import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { passwordResetSchema } from '@/domain/auth/credentials';
import { useZodForm } from '@/hooks/core/use-zod-form';
import { createFormErrorHandler } from '@/hooks/session/form-errors';
import { usePasswordReset } from '@/hooks/session/use-sign-in';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';

import { EMAIL_INPUT_PROPS } from './email-input-props';
import { StepHeading } from './StepHeading';
import { SubmitFooter } from './SubmitFooter';

export function PasswordResetForm({ initialEmail }: { initialEmail: string }): ReactNode {
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useZodForm(passwordResetSchema, { email: initialEmail });
  const reset = usePasswordReset(createFormErrorHandler(form.setError, { email_invalid: 'email' }));
  const submitForm = form.handleSubmit(async ({ email }) => {
    if (await reset.run(email)) setRecipient(email);
  });

  if (recipient) {
    return (
      <Screen>
        <ScrollBody>
          <EmptyState
            icon="email-check-outline"
            title={t('passwordReset.sentTitle')}
            message={t('passwordReset.sentMessage', { email: recipient })}
            action={{ label: t('passwordReset.backToSignIn'), onPress: goBack }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <SubmitFooter
          control={form.control}
          label={t('passwordReset.send')}
          isBusy={reset.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <ScrollBody>
        <StepHeading title={t('passwordReset.title')} message={t('passwordReset.message')} />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          autoFocus
          control={form.control}
          name="email"
          label={t('emailSignIn.email')}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
      </ScrollBody>
    </Screen>
  );
}
