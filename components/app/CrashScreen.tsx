import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabScreen } from '@/components/ui/TabScreen';
import { logError } from '@/lib/log';
import { t } from '@/locales/translate';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => logError('A screen failed to render', error), [error]);
  return (
    <TabScreen>
      <ScrollBody>
        <EmptyState
          illustration="bone"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.tryAgain'), onPress: retry }}
        />
      </ScrollBody>
    </TabScreen>
  );
}
