import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { answerConfirmation, useConfirmationStore } from '@/hooks/core/confirmation-store';
import { t } from '@/locales/translate';

export function ConfirmationSheet(): ReactNode {
  const request = useConfirmationStore(state => state.request);
  if (!request) return null;

  return (
    <Sheet
      title={request.title}
      onClose={() => answerConfirmation(false)}
      footer={
        <>
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
          <Button
            variant="outline"
            label={request.cancelLabel ?? t('common.cancel')}
            onPress={() => answerConfirmation(false)}
          />
        </>
      }
    >
      {request.message && <AppText tone="secondary">{request.message}</AppText>}
    </Sheet>
  );
}
