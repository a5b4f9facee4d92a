import type { ReactNode } from 'react';

import { PetFormScreen } from '@/components/pets/PetFormScreen';
import { PetSignInScreen } from '@/components/pets/PetMessageScreens';
import { useIsMember } from '@/hooks/session/use-member-action';

export default function NewPetScreen(): ReactNode {
  return useIsMember() ? <PetFormScreen /> : <PetSignInScreen />;
}
