import { compact } from 'es-toolkit';

import type { ReportTarget } from '@/domain/safety/reports';
import { t } from '@/locales/translate';

import { openReportSheet } from './report-store';
import { useBlockMember } from './use-blocks';
import type { MenuItem } from '../core/menu-item';
import { useMember } from '../members/use-member';
import { useRemovalMenuItem } from '../moderation/use-removal-menu-item';
import { useSuspensionMenuItem } from '../moderation/use-suspension-menu-item';
import { useIsModerator, useUserId } from '../session/session-store';
import { useMemberAction } from '../session/use-member-action';

interface SafetyMenuOptions {
  target: ReportTarget;
  /** Null for a past event whose host deleted their account. */
  ownerId: string | null;
}

/**
 * Report and Block for anything that a member posted, with Remove or Suspend for a moderator.
 * Empty for one's own content. Call it in a screen's tree, not inside a `Sheet`.
 */
export function useSafetyMenuItems({ target, ownerId }: SafetyMenuOptions): MenuItem[] {
  const userId = useUserId();
  const isOwn = userId !== null && userId === ownerId;
  const name = useMember(ownerId).data?.displayName ?? t('block.unnamedMember');
  const canSuspend = useIsModerator() && target.type === 'user' && !isOwn;
  const suspensionItem = useSuspensionMenuItem(canSuspend ? ownerId : null, name);
  const removalItem = useRemovalMenuItem(target);
  const block = useBlockMember(ownerId ?? '', name);

  // A guest who signs in can turn out to be the owner.
  const startReport = useMemberAction(t('report.signInPrompt'), () => {
    if (!isOwn) openReportSheet(target);
  });
  const startBlock = useMemberAction(t('block.signInPrompt'), () => {
    if (!isOwn) void block.start();
  });

  if (isOwn) return [];
  return compact<MenuItem | null | false>([
    { title: t(`report.titles.${target.type}`), icon: 'flag-outline', onPress: startReport },
    ownerId !== null && {
      title: t('block.menuTitle', { name }),
      icon: 'account-cancel-outline',
      isDestructive: true,
      onPress: startBlock,
    },
    removalItem,
    suspensionItem,
  ]);
}
