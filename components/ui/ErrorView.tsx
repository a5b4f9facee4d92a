import type { ReactNode } from 'react';

import { hasErrorReason } from '@/domain/core/errors';
import { getErrorMessage } from '@/lib/error-message';
import { t } from '@/locales/translate';

import { EmptyState } from './EmptyState';

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorView({ error, onRetry }: ErrorViewProps): ReactNode {
  return (
    <EmptyState
      icon={hasErrorReason(error, 'offline') ? 'wifi-off' : 'cloud-alert-outline'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
