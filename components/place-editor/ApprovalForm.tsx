import type { ReactNode } from 'react';

import type { Place } from '@/domain/places/schemas';
import { getSuggestedDraft, type PlaceSuggestion } from '@/domain/places/suggestion';
import { useApproveSuggestion } from '@/hooks/moderation/use-place-queue';
import { t } from '@/locales/translate';

import { PlaceForm } from './PlaceForm';

interface ApprovalFormProps {
  suggestion: PlaceSuggestion;
  /** The place that a correction is for. */
  place: Place | null;
}

/** Lets a moderator amend a suggestion and approve the result. */
export function ApprovalForm({ suggestion, place }: ApprovalFormProps): ReactNode {
  const approve = useApproveSuggestion(suggestion.id, place);
  return (
    <PlaceForm
      title={t('placeEditor.reviewTitle')}
      submitLabel={t('placeQueue.approve')}
      draft={getSuggestedDraft(suggestion, place)}
      onSubmit={({ changes }) => approve.run({ ...suggestion.changes, ...changes })}
    />
  );
}
