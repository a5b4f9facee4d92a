import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FeatureChips } from '@/components/places/FeatureChips';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { t } from '@/locales/translate';

import { HoursEditor } from './HoursEditor';
import type { PlaceFieldsProps } from './IdentityFields';

export function OptionalFields({ control }: PlaceFieldsProps): ReactNode {
  const hours = useController({ control, name: 'hours' });
  const features = useController({ control, name: 'features' });

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t('placeEditor.address')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('placeEditor.phone')}
        inputMode="tel"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="website"
        label={t('placeEditor.website')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Section title={t('placeEditor.hours')}>
        <HoursEditor hours={hours.field.value} onChange={hours.field.onChange} />
        <FormTextField
          control={control}
          name="hoursNote"
          label={t('placeEditor.hoursNote')}
          placeholder={t('placeEditor.hoursNotePlaceholder')}
          returnKeyType="done"
        />
      </Section>
      <Section title={t('placeDetail.knownFor')}>
        <FeatureChips value={features.field.value} onChange={features.field.onChange} />
      </Section>
      <FormTextField
        control={control}
        name="otherKnownFor"
        label={t('placeEditor.otherKnownFor')}
        placeholder={t('placeEditor.otherKnownForPlaceholder')}
        hint={t('placeEditor.otherKnownForHint')}
        returnKeyType="done"
      />
    </>
  );
}
