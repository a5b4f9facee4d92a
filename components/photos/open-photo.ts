import { router } from 'expo-router';

export function openPhoto(photoId: string): void {
  router.push({ pathname: '/photos/[id]', params: { id: photoId } });
}
