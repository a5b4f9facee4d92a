import type { ReactNode } from 'react';

import { DetailSkeleton } from '@/components/ui/DetailScreen';
import { ErrorScreen, NotFoundScreen } from '@/components/ui/MessageScreen';
import type { JournalWalk } from '@/domain/walks/queue';
import { useLastPresent } from '@/hooks/core/use-last-present';
import { useWalk } from '@/hooks/walks/use-journal';
import { t } from '@/locales/translate';

interface WalkLoaderProps {
  walkId: string;
  children: (walk: JournalWalk) => ReactNode;
}

export function WalkLoader({ walkId, children }: WalkLoaderProps): ReactNode {
  const { walk: currentWalk, error, refetch } = useWalk(walkId);
  const walk = useLastPresent(currentWalk);

  if (walk) return children(walk);
  if (walk === null) {
    return (
      <NotFoundScreen
        title={t('walkDetail.notFoundTitle')}
        message={t('walkDetail.notFoundMessage')}
      />
    );
  }
  return error ? <ErrorScreen error={error} onRetry={refetch} /> : <DetailSkeleton />;
}
