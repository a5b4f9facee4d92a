import { router } from 'expo-router';

export function openPet(petId: string): void {
  router.push({ pathname: '/pet/[id]', params: { id: petId } });
}
