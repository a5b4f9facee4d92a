import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditPlaceForm } from '@/components/place-editor/EditPlaceForm';
import { SuggestionForm } from '@/components/place-editor/SuggestionForm';
import { MemberGate } from '@/components/ui/MemberGate';
import { PlaceLoader } from '@/components/places/PlaceLoader';
import { useIsModerator } from '@/hooks/session/session-store';
import { t } from '@/lib/i18n';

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
