import { isPostTarget, type ReportTarget } from '@/domain/safety/reports';
import { t } from '@/locales/translate';
import { removePost } from '@/services/moderation';

import { getDecisionQueryKeys, getRemovalConfirmation } from './removal';
import type { MenuItem } from '../core/menu-item';
import { useConfirmedAction } from '../core/use-confirmed-action';
import { useFirebase } from '../core/use-dependencies';
import { useIsModerator } from '../session/session-store';

/** Null for anyone but a moderator, and for an event or a member, which have their own items. */
export function useRemovalMenuItem(target: ReportTarget): MenuItem | null {
  const firebase = useFirebase();
  const post = useIsModerator() && isPostTarget(target) ? target : null;
  const removal = useConfirmedAction({
    confirmation: getRemovalConfirmation(target),
    perform: async () => post && removePost(firebase, post),
    invalidates: getDecisionQueryKeys(target),
    successMessage: t('reportQueue.removed'),
  });

  if (!post) return null;
  const title = t('reportQueue.removePost');
  return { title, icon: 'trash-can-outline', isDestructive: true, onPress: removal.start };
}
