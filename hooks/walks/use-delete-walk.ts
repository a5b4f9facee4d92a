import { walkSchema, type Walk } from '@/domain/walks/schemas';
import { t } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { confirmAction } from '../core/confirmation-store';
import { enqueueChange } from './queue-store';
import { removeRoute } from './route-storage';
import { type LocalAction, useLocalAction } from './use-local-action';

export function useDeleteWalk(shownWalk: Walk): LocalAction<void> {
  return useLocalAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('walkDetail.deleteTitle'),
      message: t('walkDetail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Parsing drops the journal's additional fields.
    const walk = walkSchema.parse(shownWalk);
    await enqueueChange({ walk, isDeleted: true, syncedWalk: walk });
    goBack();
    showToast(t('walkDetail.deleted'));
    await removeRoute(walk);
  });
}
