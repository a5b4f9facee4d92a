import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useReportQueue } from '@/hooks/moderation/use-report-queue';
import { t } from '@/locales/translate';

import { QueueList } from './QueueList';
import { ReportCard } from './ReportCard';

export function ReportQueue(): ReactNode {
  return (
    <QueueList
      list={useReportQueue()}
      renderCard={reportCase => <ReportCard reportCase={reportCase} />}
      emptyState={
        <EmptyState
          icon="shield-check-outline"
          title={t('reportQueue.emptyTitle')}
          message={t('reportQueue.emptyMessage')}
        />
      }
    />
  );
}
