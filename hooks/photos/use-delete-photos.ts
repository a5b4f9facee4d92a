import { logError } from '@/lib/log';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';

import { type Action, useAction } from '../core/use-action';
import { useAdapters } from '../core/use-dependencies';

/** Deletes the member's own photos by URL. */
export function useDeletePhotos(): Action<string[], void> {
  const { mediaStore } = useAdapters();
  return useAction({
    async perform(urls: string[]) {
      for (const url of urls) await mediaStore.remove(url);
    },
    invalidates: [['photos'], ['pets']],
    onSuccess: () => showToast(t('photos.deleted')),
  });
}

/** Deletes photos that nothing refers to any more. The clean-up job makes up for a failure. */
export function useReleasePhotos(): (urls: string[]) => void {
  const { mediaStore } = useAdapters();
  return function releasePhotos(urls) {
    for (const url of urls) {
      mediaStore.remove(url).catch(error => logError('Deleting an unused photo failed', error));
    }
  };
}
