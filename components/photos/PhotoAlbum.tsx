import type { ReactNode } from 'react';

import type { Photo } from '@/domain/photos/schemas';

import { openPhoto } from './open-photo';
import { PhotoGrid } from './PhotoGrid';
import { PhotoTile } from './PhotoTile';

interface PhotoAlbumProps {
  photos: Photo[];
  /** Tiles to show before the photos. */
  children?: ReactNode;
}

/** A grid of thumbnails, each of which opens the viewer. */
export function PhotoAlbum({ photos, children }: PhotoAlbumProps): ReactNode {
  return (
    <PhotoGrid>
      {children}
      {photos.map((photo, index) => (
        <PhotoTile key={photo.id} index={index} photo={photo} onPress={() => openPhoto(photo.id)} />
      ))}
    </PhotoGrid>
  );
}
