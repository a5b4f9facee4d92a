import { router } from 'expo-router';

import type { Place } from '@/domain/places/schemas';
import { t } from '@/locales/translate';

import { confirmAction } from '../core/confirmation-store';
import type { MenuItem } from '../core/menu-item';
import { useSetPlaceRemoved } from '../places/use-place-editing';
import { useIsModerator } from '../session/session-store';
import { usePostAction } from '../session/use-member-action';

export function usePlaceMenu(place: Place): MenuItem[] {
  const { id, name } = place;
  const isModerator = useIsModerator();
  const setRemoved = useSetPlaceRemoved(place);
  const openHostForm = usePostAction(t('placeDetail.hostPrompt', { name }), () =>
    router.push(`/host?placeId=${id}`)
  );
  const openEditor = usePostAction(t('placeDetail.suggestEditPrompt', { name }), () =>
    router.push(`/place/${id}/edit`)
  );

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('placeDetail.removeTitle', { name }),
      message: t('placeDetail.removeMessage'),
      confirmLabel: t('placeDetail.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await setRemoved.run(true);
  }

  const editKey = isModerator ? 'edit' : 'suggestEdit';
  const items: MenuItem[] = [
    {
      title: t('placeDetail.hostHere'),
      subtitle: t('placeDetail.hostHereHint'),
      icon: 'calendar-plus',
      onPress: openHostForm,
    },
    {
      title: t(`placeDetail.${editKey}`),
      subtitle: t(`placeDetail.${editKey}Hint`),
      icon: 'pencil-outline',
      onPress: openEditor,
    },
  ];
  const removeItem: MenuItem = {
    title: t('placeDetail.remove'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmRemoval,
  };
  return isModerator ? [...items, removeItem] : items;
}
