import { walkSchema, type Walk } from '@/domain/walks/schemas';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';

import { enqueueChange } from './queue-store';
import { removeRoute } from './route-storage';
import { confirmAction } from '../core/confirmation-store';
import { type Action, useAction } from '../core/use-action';

export function useDeleteWalk(shownWalk: Walk): Action<void, void> {
  async function deleteWalk(): Promise<void> {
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
  }

  return useAction({ isLocal: true, perform: deleteWalk });
}
