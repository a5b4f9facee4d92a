import type { ImageSource } from '@/adapters/image-picker/types';
import { AppError, hasErrorReason } from '@/domain/core/errors';
import { getErrorMessage } from '@/lib/error-message';
import { logError } from '@/lib/log';
import { showErrorToast } from '@/lib/toast';
import { t } from '@/locales/translate';

import { confirmAction } from '../core/confirmation-store';
import { useAdapters } from '../core/use-dependencies';

/** Opens the camera or the library. On a failure it tells the member and resolves with no URIs. */
export function usePickImages(): (source: ImageSource, maxCount: number) => Promise<string[]> {
  const { imagePicker, links } = useAdapters();

  async function offerSystemSettings(error: AppError): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('photos.cameraDeniedTitle'),
      message: getErrorMessage(error),
      confirmLabel: t('photos.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await links.openSystemSettings().catch(showErrorToast);
  }

  return async function pickImages(source, maxCount) {
    try {
      return await imagePicker.pickImages(source, maxCount);
    } catch (error) {
      if (hasErrorReason(error, 'camera_denied')) {
        await offerSystemSettings(error);
      } else {
        logError(`Picking images from the ${source} failed`, error);
        showErrorToast(new AppError('photo_picker_failed', String(error)));
      }
      return [];
    }
  };
}
