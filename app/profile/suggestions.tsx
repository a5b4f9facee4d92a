import type { ReactNode } from 'react';

import { OwnSuggestionRow } from '@/components/places/OwnSuggestionRow';
import { PlaceHistoryScreen } from '@/components/places/PlaceHistoryScreen';
import { Divider } from '@/components/ui/Divider';
import { useOwnSuggestions } from '@/hooks/places/use-own-suggestions';
import { t } from '@/locales/translate';

export default function OwnSuggestionsScreen(): ReactNode {
  return (
    <PlaceHistoryScreen
      title={t('suggestions.title')}
      guestPrompt={t('placeEditor.signInMessage')}
      empty={{
        icon: 'map-marker-plus-outline',
        title: t('suggestions.emptyTitle'),
        message: t('suggestions.emptyMessage'),
      }}
      list={useOwnSuggestions()}
      getKey={suggestion => suggestion.id}
      getPlaceId={suggestion => suggestion.placeId}
      renderItem={suggestion => <OwnSuggestionRow suggestion={suggestion} />}
      Separator={Divider}
    />
  );
}
