import { useQuery } from '@tanstack/react-query';

import { t } from '@/locales/translate';

import { countUnreadableWalks, discardUnreadableWalks } from './unreadable-walks';
import { confirmAction } from '../core/confirmation-store';
import { type Action, useAction } from '../core/use-action';

interface UnreadableWalks {
  count: number;
  discard: Action<void, void>;
}

export function useUnreadableWalks(userId: string): UnreadableWalks {
  const queryKey = ['unreadableWalks', userId];
  const { data: count = 0 } = useQuery({ queryKey, queryFn: () => countUnreadableWalks(userId) });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('walks.discardUnreadableTitle'),
      message: t('walks.discardUnreadableMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardUnreadableWalks(userId);
  }

  const discard = useAction({ isLocal: true, perform: confirmDiscard, invalidates: [queryKey] });
  return { count, discard };
}
