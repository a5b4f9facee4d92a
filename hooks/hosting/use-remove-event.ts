import type { PetEvent } from '@/domain/events/schemas';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { removeEvent } from '@/services/hosting';

import { confirmAction } from '../core/confirmation-store';
import { useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';

interface EventRemoval {
  confirmRemoval: () => Promise<void>;
  isPending: boolean;
}

export function useRemoveEvent({ id, title }: PetEvent): EventRemoval {
  const firebase = useFirebase();
  const removal = useAction({
    perform: () => removeEvent(firebase, id),
    invalidates: [['events']],
    onSuccess: () => showToast(t('eventActions.removed')),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('eventActions.removeTitle', { title }),
      message: t('eventActions.removeMessage'),
      confirmLabel: t('eventActions.remove'),
      cancelLabel: t('eventActions.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await removal.run();
  }

  return { confirmRemoval, isPending: removal.isPending };
}
