import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddPlaceForm } from '@/components/place-editor/AddPlaceForm';
import { SuggestionForm } from '@/components/place-editor/SuggestionForm';
import { MemberGate } from '@/components/ui/MemberGate';
import { PLACE_CATEGORIES } from '@/domain/places/schemas';
import { useIsModerator } from '@/hooks/session/session-store';
import { t } from '@/locales/translate';

export default function NewPlaceScreen(): ReactNode {
  const isModerator = useIsModerator();
  const params = useLocalSearchParams<{ name?: string; category?: string }>();
  const initialValues = {
    name: params.name ?? '',
    category: PLACE_CATEGORIES.find(category => category === params.category) ?? null,
  };
  return (
    <MemberGate title={t('places.suggest')} prompt={t('placeEditor.signInMessage')}>
      {isModerator ? (
        <AddPlaceForm initialValues={initialValues} />
      ) : (
        <SuggestionForm place={null} initialValues={initialValues} />
      )}
    </MemberGate>
  );
}
