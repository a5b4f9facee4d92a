import { type ReactNode, useState } from 'react';

import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { ErrorScreen } from '@/components/ui/MessageScreen';
import type { Place } from '@/domain/places/schemas';
import { type Review, STAR_VALUES } from '@/domain/reviews/schemas';
import { useOwnReview } from '@/hooks/reviews/use-reviews';

import { ReviewForm } from './ReviewForm';

interface ReviewEditorProps {
  place: Place;
  /** The star that the member tapped to open the form. */
  initialStars: number;
}

/** Opens the form once the member's stored review, if any, is known. */
export function ReviewEditor({ place, initialStars }: ReviewEditorProps): ReactNode {
  const query = useOwnReview(place.id);
  // Posting changes the stored review, which must not turn the open form into an edit.
  const [initialReview, setInitialReview] = useState<Review | null | undefined>(query.data);
  if (initialReview === undefined && query.data !== undefined) setInitialReview(query.data);

  if (query.isLoadingError) return <ErrorScreen error={query.error} onRetry={query.refetch} />;
  if (initialReview === undefined) return <LoadingScreen />;

  const isEdit = initialReview?.status === 'visible';
  const initialDraft = isEdit
    ? { stars: initialReview.stars, text: initialReview.text }
    : { stars: STAR_VALUES.includes(initialStars) ? initialStars : 0, text: '' };
  return <ReviewForm place={place} initialDraft={initialDraft} isEdit={isEdit} />;
}
