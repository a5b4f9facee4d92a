import type { ReactNode } from 'react';

import { PET_PICTURE_SIZE } from '@/components/pets/PetCard';
import { RowSkeletons, Skeleton } from '@/components/ui/Skeleton';
import { RADII } from '@/theme/tokens';

/** The loading state of a profile's pet and event sections. */
export function SectionSkeletons(): ReactNode {
  return (
    <>
      <Skeleton width="35%" height={22} />
      <Skeleton height={PET_PICTURE_SIZE} radius={RADII.card} />
      <Skeleton width="45%" height={22} />
      <RowSkeletons count={2} pictureSize={88} />
    </>
  );
}
