import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/TabScreen';
import { t } from '@/lib/i18n';
import { logError } from '@/lib/log';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => logError('A screen failed to render', error), [error]);
  return (
    <TabScreen>
      <EmptyState
        illustration="bone"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    </TabScreen>
  );
}
