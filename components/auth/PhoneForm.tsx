import { getLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { getDefaultCountryCode } from '@/domain/auth/countries';
import { phoneFormSchema } from '@/domain/auth/phone-number';
import { useZodForm } from '@/hooks/core/use-zod-form';
import { createFormErrorHandler } from '@/hooks/session/form-errors';
import { type SentCode, useCodeRequest } from '@/hooks/session/use-code-request';
import { t } from '@/locales/translate';

import { CodeForm } from './CodeForm';
import { CountryPicker } from './CountryPicker';
import { StepHeading } from './StepHeading';
import { SubmitFooter } from './SubmitFooter';

/** Asks for the number and then for the code. Going back from the code keeps the number. */
export function PhoneForm(): ReactNode {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const form = useZodForm(phoneFormSchema, {
    country: getDefaultCountryCode(getLocales()[0].regionCode),
    phone: '',
  });
  const codeRequest = useCodeRequest({
    onSent: setSentCode,
    onError: createFormErrorHandler(form.setError, { phone_invalid: 'phone' }),
  });
  const submitForm = form.handleSubmit(({ phone }) => codeRequest.run(phone));

  if (sentCode) {
    return (
      <CodeForm
        key={sentCode.resendAt}
        sentCode={sentCode}
        onResent={setSentCode}
        onBack={() => setSentCode(null)}
      />
    );
  }

  return (
    <Screen
      footer={
        <SubmitFooter
          control={form.control}
          label={t('phoneSignIn.send')}
          isBusy={codeRequest.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <ScrollBody>
        <StepHeading title={t('phoneSignIn.title')} message={t('phoneSignIn.message')} />
        <FormTextField
          autoFocus
          control={form.control}
          name="phone"
          label={t('phoneSignIn.phone')}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={() => submitForm()}
          leading={
            <Controller
              control={form.control}
              name="country"
              render={({ field }) => (
                <CountryPicker value={field.value} onChange={field.onChange} />
              )}
            />
          }
        />
      </ScrollBody>
    </Screen>
  );
}
