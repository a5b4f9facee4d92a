import type { Block } from '@/domain/safety/blocks';
import { t } from '@/locales/translate';
import { blockMember, getBlocksSource, unblockMember } from '@/services/safety';

import { type ConfirmedAction, useConfirmedAction } from '../core/use-confirmed-action';
import { useFirebase } from '../core/use-dependencies';
import { type List, useList } from '../core/use-list';
import { useUserId } from '../session/session-store';

// The filter itself follows the listener on `private/access`.
const BLOCK_QUERY_KEYS = [['blocks'], ['rsvps'], ['events'], ['neighbors']];

export function useBlocks(): List<Block> {
  const firebase = useFirebase();
  const userId = useUserId();
  return useList(userId ? getBlocksSource(firebase, userId) : null, { isPersisted: true });
}

export function useBlockMember(userId: string, name: string): ConfirmedAction {
  const firebase = useFirebase();
  return useConfirmedAction({
    confirmation: {
      title: t('block.confirmTitle', { name }),
      message: t('block.confirmMessage'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    },
    perform: () => blockMember(firebase, userId),
    invalidates: BLOCK_QUERY_KEYS,
    successMessage: t('block.blocked', { name }),
  });
}

export function useUnblockMember(userId: string, name: string): ConfirmedAction {
  const firebase = useFirebase();
  return useConfirmedAction({
    confirmation: {
      title: t('block.unblockTitle', { name }),
      message: t('block.unblockMessage'),
      confirmLabel: t('block.unblock'),
    },
    perform: () => unblockMember(firebase, userId),
    invalidates: BLOCK_QUERY_KEYS,
    successMessage: t('block.unblocked', { name }),
  });
}
