import type { ReactNode } from 'react';

import type { ImageSource } from '@/adapters/image-picker/types';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { t } from '@/locales/translate';

interface PhotoSourceSheetProps {
  maxCount: number;
  onChoose: (source: ImageSource) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({
  maxCount,
  onChoose,
  onClose,
}: PhotoSourceSheetProps): ReactNode {
  return (
    <MenuSheet
      title={t(maxCount > 1 ? 'photos.add' : 'photos.addOne')}
      items={[
        {
          title: t('photos.library'),
          subtitle: t('photos.libraryLimit', { count: maxCount }),
          icon: 'image-multiple-outline',
          onPress: () => onChoose('library'),
        },
        {
          title: t('photos.camera'),
          subtitle: t('photos.cameraReason'),
          icon: 'camera-outline',
          onPress: () => onChoose('camera'),
        },
      ]}
      onClose={onClose}
    />
  );
}
