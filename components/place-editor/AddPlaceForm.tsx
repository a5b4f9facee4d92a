import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { PlaceFormValues } from '@/domain/places/form';
import { useAddPlace } from '@/hooks/places/use-place-editing';
import { t } from '@/locales/translate';

import { PlaceForm } from './PlaceForm';

export function AddPlaceForm({
  initialValues,
}: {
  initialValues: Partial<PlaceFormValues>;
}): ReactNode {
  const add = useAddPlace();
  return (
    <PlaceForm
      title={t('places.add')}
      submitLabel={t('placeEditor.add')}
      draft={null}
      initialValues={initialValues}
      onSubmit={add.run}
      onSaved={placeId => router.replace(`/place/${placeId}`)}
    />
  );
}
