import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MenuButton } from '@/components/ui/MenuButton';
import type { MenuItem } from '@/hooks/core/menu-item';
import { usePlace } from '@/hooks/places/use-place';
import { useDeleteReview } from '@/hooks/reviews/use-review-actions';
import { t } from '@/locales/translate';

export function OwnReviewMenu({ placeId }: { placeId: string }): ReactNode {
  const place = usePlace(placeId).data;
  const deletion = useDeleteReview(placeId, place);
  const editItem: MenuItem = {
    title: t('reviews.edit'),
    icon: 'pencil-outline',
    onPress: () => router.push(`/place/${placeId}/review`),
  };
  const deleteItem: MenuItem = {
    title: t('reviews.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: deletion.start,
  };

  return (
    <MenuButton
      title={t('reviews.ownMenuTitle')}
      items={place?.isRemoved ? [deleteItem] : [editItem, deleteItem]}
    />
  );
}
