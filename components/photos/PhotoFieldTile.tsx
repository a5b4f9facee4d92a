import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import type { MenuItem } from '@/hooks/core/menu-item';
import type { PhotoFieldState } from '@/hooks/photos/use-photo-field';
import { usePhoto } from '@/hooks/photos/use-photos';
import { t } from '@/locales/translate';

import { PhotoTile } from './PhotoTile';

interface PhotoFieldTileProps {
  photoId: string;
  index: number;
  isMain: boolean;
  field: PhotoFieldState;
}

/** A stored photo in a form, with its menu. */
export function PhotoFieldTile({ photoId, index, isMain, field }: PhotoFieldTileProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const storedPhoto = usePhoto(photoId).data;
  const localUri = field.uploads.items.find(upload => upload.photoId === photoId)?.uri;
  const thumbnailUrl = localUri ?? storedPhoto?.thumbnailUrl;
  const { status = 'pending', isHidden = false } = storedPhoto ?? {};

  const menuItems = compact<MenuItem | false>([
    index > 0 && {
      title: t('photos.makeMain'),
      icon: 'star-outline',
      onPress: () => field.moveToFront(photoId),
    },
    {
      title: t('photos.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => field.removePhoto(photoId),
    },
  ]);

  return (
    <>
      <PhotoTile
        index={index}
        photo={thumbnailUrl ? { thumbnailUrl, status, isHidden } : null}
        isMain={isMain}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('photos.numbered', { number: index + 1 })}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
