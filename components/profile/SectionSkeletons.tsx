import type { ReactNode } from 'react';

import { PET_PICTURE_SIZE } from '@/components/pets/PetCard';
import { RowSkeletons, Skeleton } from '@/components/ui/Skeleton';
import { RADII } from '@/theme/tokens';

/** Stands for the pets and the events of a profile. */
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
