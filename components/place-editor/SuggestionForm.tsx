import type { ReactNode } from 'react';

import type { PlaceFormValues } from '@/domain/places/form';
import type { Place } from '@/domain/places/schemas';
import { useSendSuggestion } from '@/hooks/places/use-place-editing';
import { t } from '@/locales/translate';

import { PlaceForm } from './PlaceForm';

interface SuggestionFormProps {
  place: Place | null;
  initialValues?: Partial<PlaceFormValues>;
}

/** A member's correction to `place`, or their suggestion of a new place for null. */
export function SuggestionForm({ place, initialValues }: SuggestionFormProps): ReactNode {
  const send = useSendSuggestion(place?.id ?? null);
  return (
    <PlaceForm
      isSuggestion
      title={t(place ? 'placeDetail.suggestEdit' : 'places.suggest')}
      submitLabel={t('placeEditor.send')}
      draft={place}
      initialValues={initialValues}
      onSubmit={send.run}
    />
  );
}
