import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { hasErrorReason } from '@/domain/core/errors';
import type { AccountDeletion } from '@/hooks/safety/use-delete-account';
import { getErrorMessage } from '@/lib/error-message';
import { t } from '@/locales/translate';

/** After most failures the device cannot know whether the server began the deletion. */
function getFailureMessage(error: Error): string {
  const hasNotStarted =
    hasErrorReason(error, 'offline') || hasErrorReason(error, 'session_expired');
  return hasNotStarted ? getErrorMessage(error) : t('accountDeletion.interrupted');
}

export function DeletionFooter({ deletion }: { deletion: AccountDeletion }): ReactNode {
  const { start, isPending, error } = deletion;
  return (
    <>
      {error && (
        <Banner tone="negative" icon="alert-circle-outline" message={getFailureMessage(error)} />
      )}
      <Button
        variant="danger"
        label={t('accountDeletion.submit')}
        isBusy={isPending}
        onPress={start}
      />
    </>
  );
}
