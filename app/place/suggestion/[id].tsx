import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ApprovalForm } from '@/components/place-editor/ApprovalForm';
import { PlaceLoader } from '@/components/places/PlaceLoader';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { ErrorScreen, NotFoundScreen } from '@/components/ui/MessageScreen';
import { useSuggestion } from '@/hooks/moderation/use-place-queue';
import { useIsModerator } from '@/hooks/session/session-store';

export default function SuggestionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isModerator = useIsModerator();
  const query = useSuggestion(id);

  if (query.isPending) return <LoadingScreen />;
  if (query.isLoadingError) return <ErrorScreen error={query.error} onRetry={query.refetch} />;
  const suggestion = query.data;
  if (!suggestion || !isModerator) {
    return <NotFoundScreen />;
  }
  if (suggestion.placeId === null) return <ApprovalForm suggestion={suggestion} place={null} />;
  return (
    <PlaceLoader placeId={suggestion.placeId}>
      {place => <ApprovalForm suggestion={suggestion} place={place} />}
    </PlaceLoader>
  );
}
