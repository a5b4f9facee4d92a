import type { Suspension } from '@/domain/moderation/suspensions';
import { t } from '@/locales/translate';
import {
  getSuspensionSource,
  getSuspensionsSource,
  restoreMember,
  suspendMember,
} from '@/services/moderation';

import { type ConfirmedAction, useConfirmedAction } from '../core/use-confirmed-action';
import { useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';
import { type List, useList } from '../core/use-list';

const SUSPENSION_QUERY_KEYS = [['suspensions'], ['moderationLog']];

export function useSuspensions(): List<Suspension> {
  return useList(getSuspensionsSource(useFirebase()), { isLive: true });
}

/** Only a moderator can read this. */
export function useIsSuspended(userId: string | null): boolean {
  const firebase = useFirebase();
  return Boolean(useDocument(userId ? getSuspensionSource(firebase, userId) : null).data);
}

export function useSuspendMember(userId: string, name: string): ConfirmedAction {
  const firebase = useFirebase();
  return useConfirmedAction({
    confirmation: {
      title: t('suspension.suspendTitle', { name }),
      message: t('suspension.suspendMessage'),
      confirmLabel: t('suspension.suspend'),
      isDestructive: true,
    },
    perform: () => suspendMember(firebase, userId),
    invalidates: SUSPENSION_QUERY_KEYS,
    successMessage: t('suspension.suspended', { name }),
  });
}

export function useRestoreMember(userId: string, name: string): ConfirmedAction {
  const firebase = useFirebase();
  return useConfirmedAction({
    confirmation: {
      title: t('suspension.restoreTitle', { name }),
      message: t('suspension.restoreMessage'),
      confirmLabel: t('suspension.restore'),
    },
    perform: () => restoreMember(firebase, userId),
    invalidates: [...SUSPENSION_QUERY_KEYS, ['users', userId]],
    successMessage: t('suspension.restored', { name }),
  });
}
