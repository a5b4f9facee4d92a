import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { profileFormSchema } from '@/domain/members/profile';
import { useZodForm } from '@/hooks/core/use-zod-form';
import { useSaveProfile } from '@/hooks/members/use-save-profile';
import { saveOnboardingDraft, useOnboardingStore } from '@/hooks/session/onboarding-store';
import { t } from '@/locales/translate';
import { EVENT_HUES } from '@/theme/themes';
import { SPACE } from '@/theme/tokens';

import { LegalLinks } from './LegalLinks';
import { OnboardingLayout } from './OnboardingLayout';

export function ProfileStep({ userId, onDone }: { userId: string; onDone: () => void }): ReactNode {
  const { control, handleSubmit, subscribe } = useZodForm(
    profileFormSchema,
    useOnboardingStore.getState().draft
  );
  const saveProfile = useSaveProfile(userId);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveOnboardingDraft({ ...values }),
      }),
    [subscribe]
  );

  const submitForm = handleSubmit(async input => {
    if (await saveProfile.run(input)) onDone();
  });

  return (
    <OnboardingLayout
      step="profile"
      hue={EVENT_HUES.meetup}
      illustrations={['cat', 'house-with-garden', 'dog']}
      footer={
        <>
          <AppText variant="caption" tone="secondary" style={styles.consent}>
            {t('onboarding.consent')}
          </AppText>
          <Button
            label={t('common.continue')}
            isBusy={saveProfile.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ProfileFields control={control} />
      <View style={styles.links}>
        <LegalLinks />
      </View>
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  links: { marginVertical: -SPACE.lg },
  consent: { textAlign: 'center' },
});
