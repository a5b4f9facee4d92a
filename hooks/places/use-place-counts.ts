import { getCheckInsSource } from '@/services/check-ins';
import { getOwnReviewsSource } from '@/services/reviews';

import { useFirebase } from '../core/use-dependencies';
import { useCountLabel } from '../core/use-list';
import { useUserId } from '../session/session-store';

/** The member's totals for Profile. Each is null until it has loaded, and for a guest. */
export function usePlaceCounts(): { reviews: string | null; checkIns: string | null } {
  const firebase = useFirebase();
  const userId = useUserId();
  return {
    reviews: useCountLabel(userId ? getOwnReviewsSource(firebase, userId) : null),
    checkIns: useCountLabel(userId ? getCheckInsSource(firebase, userId) : null),
  };
}
