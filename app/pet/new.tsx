import type { ReactNode } from 'react';

import { PetFormScreen } from '@/components/pets/PetFormScreen';
import { PetMemberGate } from '@/components/pets/PetMemberGate';

export default function NewPetScreen(): ReactNode {
  return (
    <PetMemberGate>
      <PetFormScreen />
    </PetMemberGate>
  );
}
