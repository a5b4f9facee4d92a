import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CommentThread } from '@/components/comments/CommentThread';
import { EventLoader } from '@/components/event-detail/EventLoader';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { canComment } from '@/domain/comments/rules';

export default function CommentsScreen(): ReactNode {
  const { compose } = useLocalSearchParams<{ compose?: string }>();
  return (
    <EventLoader skeleton={<LoadingScreen />}>
      {({ event, rsvp, isHost }) => (
        <CommentThread
          event={event}
          isOpen={canComment(event, isHost || Boolean(rsvp))}
          autoFocus={compose !== undefined}
        />
      )}
    </EventLoader>
  );
}
