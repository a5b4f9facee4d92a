import type { ReactNode } from 'react';

import type { ActiveWalk } from '@/domain/walks/active-walk';
import { useElapsedSec } from '@/hooks/walks/use-active-walk';

import { WalkFigures } from './WalkFigures';

/** A leaf component, so that the ticking clock renders nothing else. */
export function LiveFigures({ walk }: { walk: ActiveWalk }): ReactNode {
  const { distanceM } = walk.odometer;
  return (
    <WalkFigures
      durationSec={useElapsedSec(walk)}
      distanceM={walk.isTracked || distanceM > 0 ? distanceM : null}
    />
  );
}
