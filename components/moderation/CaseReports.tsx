import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { REASON_ICONS } from '@/components/safety/reason-icons';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ReportCase } from '@/domain/moderation/report-cases';
import type { Report } from '@/domain/safety/reports';
import { useNow } from '@/hooks/core/use-format-context';
import { useCaseReports } from '@/hooks/moderation/use-report-queue';
import { useMemberName } from '@/hooks/safety/use-member-name';
import { getErrorMessage } from '@/lib/error-message';
import { joinFacts } from '@/lib/format/text';
import { formatTimeAgo } from '@/lib/format/time';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

function ReportLine({ report }: { report: Report }): ReactNode {
  const reporterName = useMemberName(report.reporterId);
  const age = formatTimeAgo(report.createdAt, useNow());
  return (
    <View style={styles.line}>
      <Icon name={REASON_ICONS[report.reason]} size={20} tone="secondary" />
      <View style={styles.text}>
        <AppText variant="secondaryStrong">{t(`report.reasons.${report.reason}`)}</AppText>
        {report.note !== '' && <AppText variant="secondary">{report.note}</AppText>}
        <AppText variant="caption" tone="secondary">
          {joinFacts(reporterName, age)}
        </AppText>
      </View>
    </View>
  );
}

export function CaseReports({ reportCase }: { reportCase: ReportCase }): ReactNode {
  const { items, isPending, error, fetchNextPage, isFetchingNextPage } = useCaseReports(reportCase);
  if (isPending) return <Skeleton width="60%" height={20} />;
  return (
    <View style={styles.list}>
      {items.map(report => (
        <ReportLine key={report.id} report={report} />
      ))}
      {error && (
        <AppText variant="caption" tone="negative">
          {getErrorMessage(error)}
        </AppText>
      )}
      {items.length > 0 && items.length < reportCase.openReportCount && (
        <Button
          variant="link"
          label={t('common.showMore')}
          isBusy={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  line: { flexDirection: 'row', gap: SPACE.sm },
  text: { flex: 1 },
});
