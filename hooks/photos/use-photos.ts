import type { UseQueryResult } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import type { Pet } from '@/domain/pets/schemas';
import { isPublicPhoto, type Photo, type PhotoTarget } from '@/domain/photos/schemas';
import {
  getOwnPhotosSource,
  getPetPhotosSource,
  getPhotoSource,
  getPublicPhotosSource,
} from '@/services/photos';

import { useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';
import { type List, useList } from '../core/use-list';
import { useUnblockedItems } from '../members/use-hidden-users';
import { useUserId } from '../session/session-store';

const GALLERY_PAGE_SIZE = 9;

/** `data` is null for a photo that is deleted, or that this member may not see. */
export function usePhoto(photoId: string | null): UseQueryResult<Photo | null> {
  const firebase = useFirebase();
  return useDocument(photoId ? getPhotoSource(firebase, photoId) : null, { isLive: true });
}

/** The photos of `pet` that this member may see, with the main photo first. */
export function usePetPhotos(pet: Pet | null): List<Photo> {
  const firebase = useFirebase();
  const isOwn = useUserId() === pet?.ownerId;
  const source = pet?.photoIds.length ? getPetPhotosSource(firebase, pet, isOwn) : null;
  const list = useList(source, { isLive: true, isPersisted: isOwn });

  const items = (pet?.photoIds ?? []).flatMap(
    photoId => list.items.find(({ id }) => id === photoId) ?? []
  );
  return { ...list, items, isPending: source !== null && list.isPending };
}

/** This member's photos that others cannot see yet, then everyone's approved photos. */
export function useGalleryPhotos(target: PhotoTarget): List<Photo> {
  const firebase = useFirebase();
  const userId = useUserId();
  const publicList = useList(getPublicPhotosSource(firebase, target, GALLERY_PAGE_SIZE), {
    isLive: true,
  });
  const ownList = useList(
    userId ? getOwnPhotosSource(firebase, userId, target, GALLERY_PAGE_SIZE) : null,
    { isLive: true }
  );
  const publicPhotos = useUnblockedItems(publicList.items, 'ownerId');
  const privatePhotos = ownList.items.filter(photo => !isPublicPhoto(photo));
  const lists = userId ? [publicList, ownList] : [publicList];

  return {
    items: uniqBy([...privatePhotos, ...publicPhotos], photo => photo.id),
    isPending: lists.some(list => list.isPending),
    error: publicList.error ?? ownList.error,
    hasNextPage: lists.some(list => list.hasNextPage),
    isFetchingNextPage: lists.some(list => list.isFetchingNextPage),
    fetchNextPage: () => lists.forEach(list => list.fetchNextPage()),
    refetch: () => Promise.all(lists.map(list => list.refetch())),
  };
}

/** This member's profile photos, newest first: the approved one and any that would replace it. */
export function useOwnAvatarPhotos(): List<Photo> {
  const firebase = useFirebase();
  const userId = useUserId();
  return useList(
    userId ? getOwnPhotosSource(firebase, userId, { context: 'avatar', contextId: userId }) : null,
    { isLive: true }
  );
}
