import { router } from 'expo-router';

import { t } from '@/locales/translate';

import { usePlaceFilterStore } from './filter-store';
import { usePostAction } from '../session/use-member-action';

/** Opens the form for a new place, with the name and category that the member searched for. */
export function useNewPlaceAction(): () => void {
  return usePostAction(t('places.suggestPrompt'), () => {
    const { name, category } = usePlaceFilterStore.getState();
    router.push({ pathname: '/place/new', params: { name, category: category ?? '' } });
  });
}
