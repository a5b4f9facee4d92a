import { t } from '@/locales/translate';

import { useMember } from '../members/use-member';

/** "Former member" for a deleted account, and empty until the profile has loaded. */
export function useMemberName(userId: string | null): string {
  const member = useMember(userId).data;
  if (userId === null || member === null) return t('common.formerMember');
  return member?.displayName ?? '';
}
