import type { ReportCase, ReportDecision } from '@/domain/moderation/report-cases';
import type { Report } from '@/domain/safety/reports';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import {
  decideReportCase,
  getCaseReportsSource,
  getReportQueueSource,
} from '@/services/moderation';

import { getDecisionQueryKeys, getRemovalConfirmation } from './removal';
import { useQueueCount } from './use-queue-count';
import { confirmAction } from '../core/confirmation-store';
import { useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';
import { type List, useList } from '../core/use-list';

export function useReportQueue(): List<ReportCase> {
  return useList(getReportQueueSource(useFirebase()), { isLive: true });
}

export function useReportQueueCount(): string | null {
  return useQueueCount(getReportQueueSource(useFirebase()));
}

export function useCaseReports(reportCase: ReportCase): List<Report> {
  return useList(getCaseReportsSource(useFirebase(), reportCase));
}

interface ReportDecisionActions {
  dismiss: () => void;
  remove: () => void;
  pendingDecision: ReportDecision | undefined;
}

export function useReportDecision({ id, target }: ReportCase): ReportDecisionActions {
  const firebase = useFirebase();
  const action = useAction({
    perform: (decision: ReportDecision) => decideReportCase(firebase, id, decision),
    invalidates: getDecisionQueryKeys(target),
    onSuccess: (_output, decision) =>
      showToast(t(decision === 'dismiss' ? 'reportQueue.dismissed' : 'reportQueue.removed')),
  });

  async function confirmRemoval(): Promise<void> {
    if (await confirmAction(getRemovalConfirmation(target))) await action.run('remove');
  }

  return {
    dismiss: () => action.run('dismiss'),
    remove: confirmRemoval,
    pendingDecision: action.isPending ? action.input : undefined,
  };
}
