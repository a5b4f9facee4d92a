import type { ReactNode } from 'react';

import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { RowSkeletons } from './Skeleton';

export function LoadingScreen(): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <RowSkeletons />
      </ScrollBody>
    </Screen>
  );
}
