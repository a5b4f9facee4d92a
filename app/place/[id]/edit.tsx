import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditPlaceForm } from '@/components/place-editor/EditPlaceForm';
import { SuggestionForm } from '@/components/place-editor/SuggestionForm';
import { PlaceLoader } from '@/components/places/PlaceLoader';
import { MemberGate } from '@/components/ui/MemberGate';
import { useIsModerator } from '@/hooks/session/session-store';
import { t } from '@/locales/translate';

export default function EditPlaceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isModerator = useIsModerator();
  return (
    <MemberGate title={t('placeDetail.suggestEdit')} prompt={t('placeEditor.signInMessage')}>
      <PlaceLoader placeId={id}>
        {place =>
          isModerator ? <EditPlaceForm place={place} /> : <SuggestionForm place={place} />
        }
      </PlaceLoader>
    </MemberGate>
  );
}
