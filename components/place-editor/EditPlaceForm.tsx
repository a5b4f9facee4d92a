import type { ReactNode } from 'react';

import type { Place } from '@/domain/places/schemas';
import { useEditPlace } from '@/hooks/places/use-place-editing';
import { t } from '@/locales/translate';

import { PlaceForm } from './PlaceForm';

export function EditPlaceForm({ place }: { place: Place }): ReactNode {
  const edit = useEditPlace(place);
  return (
    <PlaceForm
      title={t('placeDetail.edit')}
      submitLabel={t('common.save')}
      draft={place}
      onSubmit={edit.run}
    />
  );
}
