import type { ReactNode } from 'react';

import { RowSkeletons, Skeleton } from '@/components/ui/Skeleton';
import { RADII } from '@/theme/tokens';

import { PROFILE_AVATAR_SIZE } from './ProfileHeader';

export function ProfileSkeleton(): ReactNode {
  return (
    <>
      <RowSkeletons count={1} pictureSize={PROFILE_AVATAR_SIZE} />
      <Skeleton width="35%" height={22} />
      <Skeleton height={180} radius={RADII.card} />
      <Skeleton width="45%" height={22} />
      <Skeleton height={88} radius={RADII.card} />
    </>
  );
}
