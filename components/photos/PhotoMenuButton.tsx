import type { ReactNode } from 'react';

import { MenuButton } from '@/components/ui/MenuButton';
import { isPublicPhoto, type Photo } from '@/domain/photos/schemas';
import { confirmAction } from '@/hooks/core/confirmation-store';
import type { MenuItem } from '@/hooks/core/menu-item';
import { useDeletePhotos } from '@/hooks/photos/use-delete-photos';
import { useSafetyMenuItems } from '@/hooks/safety/use-safety-menu-items';
import { useUserId } from '@/hooks/session/session-store';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';

/** Delete for the owner of `photo`; Report and Block for anyone else. */
export function PhotoMenuButton({ photo }: { photo: Photo }): ReactNode {
  const isOwn = useUserId() === photo.ownerId;
  const deletion = useDeletePhotos();
  const safetyItems = useSafetyMenuItems({
    target: { type: 'photo', id: photo.id },
    ownerId: photo.ownerId,
  });

  async function deletePhoto(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('photos.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The viewer follows its photo, so it would show "not available" if it stayed open.
    goBack();
    await deletion.run([photo.url]);
  }

  const deleteItem: MenuItem = {
    title: t('photos.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: deletePhoto,
  };
  if (!isOwn && !isPublicPhoto(photo)) return null;
  return (
    <MenuButton
      variant="floating"
      title={t('photos.viewerTitle')}
      items={isOwn ? [deleteItem] : safetyItems}
    />
  );
}
