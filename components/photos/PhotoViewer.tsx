import type { ReactNode } from 'react';

import type { Photo } from '@/domain/photos/schemas';
import { usePet } from '@/hooks/pets/use-pets';
import { useGalleryPhotos, usePetPhotos } from '@/hooks/photos/use-photos';

import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  photo: Photo;
}

function PetPhotoViewer({ photo }: PhotoViewerProps): ReactNode {
  const pet = usePet(photo.contextId).data;
  const album = usePetPhotos(pet?.ownerId === photo.ownerId ? pet : null);
  return <PhotoPager initialPhoto={photo} album={album} />;
}

function GalleryPhotoViewer({ photo }: PhotoViewerProps): ReactNode {
  return <PhotoPager initialPhoto={photo} album={useGalleryPhotos(photo)} />;
}

/** Shows `photo` among the other photos of its pet, event or place. */
export function PhotoViewer({ photo }: PhotoViewerProps): ReactNode {
  switch (photo.context) {
    case 'pet':
      return <PetPhotoViewer photo={photo} />;
    case 'gallery':
    case 'place':
      return <GalleryPhotoViewer photo={photo} />;
    case 'avatar':
    case 'event':
      return <PhotoPager initialPhoto={photo} />;
  }
}
