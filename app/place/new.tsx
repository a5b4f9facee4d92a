import type { ReactNode } from 'react';

import { AddPlaceForm } from '@/components/place-editor/AddPlaceForm';
import { SuggestionForm } from '@/components/place-editor/SuggestionForm';
import { MemberGate } from '@/components/ui/MemberGate';
import { useIsModerator } from '@/hooks/session/session-store';
import { t } from '@/locales/translate';

export default function NewPlaceScreen(): ReactNode {
  const isModerator = useIsModerator();
  return (
    <MemberGate title={t('places.suggest')} prompt={t('placeEditor.signInMessage')}>
      {isModerator ? <AddPlaceForm /> : <SuggestionForm place={null} />}
    </MemberGate>
  );
}
