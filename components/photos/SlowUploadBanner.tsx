import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { t } from '@/locales/translate';

export function SlowUploadBanner(): ReactNode {
  return <Banner icon="timer-sand" message={t('photos.uploadSlowNote')} />;
}
