import { t } from '@/locales/translate';

import { useIsSuspended, useRestoreMember, useSuspendMember } from './use-suspensions';
import type { MenuItem } from '../core/menu-item';

/** Suspend or Restore, whichever applies. Null, and no read, for a null `userId`. */
export function useSuspensionMenuItem(userId: string | null, name: string): MenuItem | null {
  const isSuspended = useIsSuspended(userId);
  const suspend = useSuspendMember(userId ?? '', name);
  const restore = useRestoreMember(userId ?? '', name);

  if (userId === null) return null;
  if (isSuspended) {
    const title = t('suspension.restoreMember', { name });
    return { title, icon: 'account-check-outline', onPress: restore.start };
  }
  const title = t('suspension.suspendMember', { name });
  return { title, icon: 'account-lock-outline', isDestructive: true, onPress: suspend.start };
}
