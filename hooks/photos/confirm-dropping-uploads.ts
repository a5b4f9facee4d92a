import { t } from '@/locales/translate';

import { confirmAction } from '../core/confirmation-store';

/** For a form that is submitted with a failed upload. A camera shot exists nowhere else. */
export function confirmDroppingUploads(): Promise<boolean> {
  return confirmAction({
    title: t('photos.dropUploadsTitle'),
    message: t('photos.dropUploadsMessage'),
    confirmLabel: t('photos.dropUploads'),
    cancelLabel: t('common.keepEditing'),
  });
}
