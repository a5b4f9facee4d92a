// Shared by the Reports queue and the Remove item of a post's menu.
import type { ReportTarget } from '@/domain/safety/reports';
import { t } from '@/locales/translate';

import type { ConfirmationRequest } from '../core/confirmation-store';

const QUERY_KEYS_BY_TYPE: Record<ReportTarget['type'], string[][]> = {
  event: [['events']],
  comment: [['comments']],
  photo: [['photos']],
  review: [['reviews'], ['places']],
  user: [['users'], ['suspensions']],
};

export function getDecisionQueryKeys({ type }: ReportTarget): string[][] {
  return [['reportCases'], ['moderationLog'], ...QUERY_KEYS_BY_TYPE[type]];
}

export function getRemovalConfirmation({ type }: ReportTarget): ConfirmationRequest {
  return {
    title: t(`reportQueue.removeTitles.${type}`),
    message: t(`reportQueue.removeMessages.${type}`),
    confirmLabel: t('reportQueue.remove'),
    isDestructive: true,
  };
}
