import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAddPlace } from '@/hooks/places/use-place-editing';
import { t } from '@/locales/translate';

import { PlaceForm } from './PlaceForm';

export function AddPlaceForm(): ReactNode {
  const add = useAddPlace();
  return (
    <PlaceForm
      title={t('places.add')}
      submitLabel={t('placeEditor.add')}
      draft={null}
      onSubmit={add.run}
      onSaved={placeId => router.replace(`/place/${placeId}`)}
    />
  );
}
