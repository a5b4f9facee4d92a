import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { DetailSkeleton } from '@/components/ui/DetailScreen';
import { NotFoundScreen } from '@/components/ui/MessageScreen';
import { LiveWalk } from '@/components/walks/LiveWalk';
import { WalkGate } from '@/components/walks/WalkGate';
import { useLastPresent } from '@/hooks/core/use-last-present';
import { useActiveWalk } from '@/hooks/walks/use-active-walk';
import { t } from '@/locales/translate';

function LiveWalkLoader(): ReactNode {
  const walk = useLastPresent(useActiveWalk());
  if (walk) return <LiveWalk walk={walk} />;
  if (walk === undefined) return <DetailSkeleton />;
  return <NotFoundScreen title={t('liveWalk.noneTitle')} message={t('liveWalk.noneMessage')} />;
}

export default function LiveWalkScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <WalkGate>{userId => <LiveWalkLoader key={userId} />}</WalkGate>
    </>
  );
}
