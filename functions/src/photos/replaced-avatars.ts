import type { Photo } from '@/domain/photos/schemas';

import { erasePhoto } from './delete-photo';
import { getPhotos } from '../core/collections';
import type { ServerContext } from '../core/context';

/** A pending `avatar` replaces only unapproved ones, so the current one shows during the review. */
export async function eraseReplacedAvatars(context: ServerContext, avatar: Photo): Promise<void> {
  const { docs } = await getPhotos(context.db)
    .where('context', '==', 'avatar')
    .where('contextId', '==', avatar.contextId)
    .get();
  const replacedAvatars = docs
    .map(snapshot => snapshot.data())
    .filter(other => other.createdAt < avatar.createdAt)
    .filter(other => avatar.status === 'approved' || other.status !== 'approved');
  for (const replacedAvatar of replacedAvatars) await erasePhoto(context, replacedAvatar);
}
