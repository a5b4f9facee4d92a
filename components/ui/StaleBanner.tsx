import type { ReactNode } from 'react';

import { t } from '@/locales/translate';

import { Banner } from './Banner';

/** Shown above cached content when reading it again failed. */
export function StaleBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Banner
      icon="cloud-alert-outline"
      message={t('common.stale')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
