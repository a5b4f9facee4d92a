import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { RowSkeletons } from '@/components/ui/Skeleton';

export function LoadingScreen(): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <RowSkeletons />
      </ScrollBody>
    </Screen>
  );
}
