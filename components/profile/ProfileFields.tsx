import type { ReactNode } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { ProfileDraft, ProfileInput } from '@/domain/members/profile';
import { t } from '@/locales/translate';

import { HomeField } from './HomeField';

interface ProfileFieldsProps {
  control: Control<ProfileDraft, unknown, ProfileInput>;
}

export function ProfileFields({ control }: ProfileFieldsProps): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profileForm.name')}
        hint={t('profileForm.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="home"
        render={({ field, fieldState }) => (
          <HomeField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
