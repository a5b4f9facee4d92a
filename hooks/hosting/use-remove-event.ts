import type { PetEvent } from '@/domain/events/schemas';
import { t } from '@/locales/translate';
import { removeEvent } from '@/services/hosting';

import { type ConfirmedAction, useConfirmedAction } from '../core/use-confirmed-action';
import { useFirebase } from '../core/use-dependencies';

export function useRemoveEvent({ id, title }: PetEvent): ConfirmedAction {
  const firebase = useFirebase();
  return useConfirmedAction({
    confirmation: {
      title: t('eventActions.removeTitle', { title }),
      message: t('eventActions.removeMessage'),
      confirmLabel: t('eventActions.remove'),
      cancelLabel: t('eventActions.keep'),
      isDestructive: true,
    },
    perform: () => removeEvent(firebase, id),
    invalidates: [['events']],
    successMessage: t('eventActions.removed'),
  });
}
