import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { SIZES } from '@/theme/tokens';

export function ListScreenSkeleton(): ReactNode {
  return (
    <Screen>
      <ScrollBody>
        <RowSkeletons pictureSize={SIZES.touchTarget} />
      </ScrollBody>
    </Screen>
  );
}
