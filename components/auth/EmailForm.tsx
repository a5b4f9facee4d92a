import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '@/domain/auth/credentials';
import { useZodForm } from '@/hooks/core/use-zod-form';
import { createFormErrorHandler } from '@/hooks/session/form-errors';
import { type EmailMode, useEmailSignIn } from '@/hooks/session/use-sign-in';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { EMAIL_INPUT_PROPS } from './email-input-props';
import { StepHeading } from './StepHeading';
import { SubmitFooter } from './SubmitFooter';

/** Sign-in and sign-up share one form, so switching between them keeps what was typed. */
export function EmailForm(): ReactNode {
  const [mode, setMode] = useState<EmailMode>('signIn');
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const isSignUp = mode === 'signUp';
  const form = useZodForm(isSignUp ? signUpSchema : signInSchema, { email: '', password: '' });
  const signIn = useEmailSignIn(
    mode,
    createFormErrorHandler(form.setError, {
      email_invalid: 'email',
      email_in_use: 'email',
      account_disabled: 'email',
      credentials_wrong: 'password',
      password_weak: 'password',
    })
  );
  const submitForm = form.handleSubmit(signIn.run);

  return (
    <Screen
      footer={
        <SubmitFooter
          control={form.control}
          label={t(isSignUp ? 'emailSignIn.signUp' : 'common.signIn')}
          isBusy={signIn.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <ScrollBody>
        <StepHeading
          title={t(`emailSignIn.${mode}Title`)}
          message={t(`emailSignIn.${mode}Message`)}
        />
        <SegmentedControl
          options={[
            { value: 'signIn', label: t('common.signIn') },
            { value: 'signUp', label: t('emailSignIn.signUp') },
          ]}
          value={mode}
          onChange={nextMode => {
            setMode(nextMode);
            form.clearErrors();
          }}
        />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('emailSignIn.email')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('emailSignIn.password')}
          hint={
            isSignUp ? t('emailSignIn.passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined
          }
          secureTextEntry={!isPasswordShown}
          autoComplete={isSignUp ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
          trailing={
            <IconButton
              icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={t(`emailSignIn.${isPasswordShown ? 'hide' : 'show'}Password`)}
              onPress={() => setIsPasswordShown(!isPasswordShown)}
            />
          }
        />
        {!isSignUp && (
          <Button
            variant="link"
            label={t('emailSignIn.forgotPassword')}
            style={styles.forgotPassword}
            onPress={() =>
              router.push({
                pathname: '/auth/reset-password',
                params: { email: form.getValues('email') },
              })
            }
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-start', marginTop: -SPACE.md },
});
