import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useReportQueue } from '@/hooks/moderation/use-report-queue';
import { t } from '@/locales/translate';

import { ReportCard } from './ReportCard';

export function ReportQueue(): ReactNode {
  return (
    <PagedList
      list={useReportQueue()}
      getKey={reportCase => reportCase.id}
      renderItem={reportCase => <ReportCard reportCase={reportCase} />}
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
