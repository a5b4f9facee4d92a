import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipRow';
import { Divider } from '@/components/ui/Divider';
import { Tag } from '@/components/ui/Tag';
import { isHiddenByReports, type ReportCase } from '@/domain/moderation/report-cases';
import { useReportDecision } from '@/hooks/moderation/use-report-queue';
import { joinFacts } from '@/lib/format/text';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { CaseReports } from './CaseReports';
import { ReportedContent } from './ReportedContent';
import { ReportedOwnerRow } from './ReportedOwnerRow';

export function ReportCard({ reportCase }: { reportCase: ReportCase }): ReactNode {
  const { target, ownerId, openReportCount } = reportCase;
  const { dismiss, remove, pendingDecision } = useReportDecision(reportCase);
  const isHidden = isHiddenByReports(reportCase);

  return (
    <Card testID={`report-case-${target.id}`} style={styles.card}>
      <ChipGroup>
        <Tag label={t(`moderation.targetTypes.${target.type}`)} />
        <Tag
          tone={isHidden ? 'negative' : 'caution'}
          label={joinFacts(
            t('reportQueue.reportCount', { count: openReportCount }),
            isHidden && t('reportQueue.hidden')
          )}
        />
      </ChipGroup>
      <View style={styles.content}>
        {ownerId !== null && <ReportedOwnerRow userId={ownerId} />}
        <ReportedContent reportCase={reportCase} />
      </View>
      <Divider />
      <CaseReports reportCase={reportCase} />
      <View style={styles.actions}>
        <Button
          variant="outline"
          label={t('reportQueue.dismiss')}
          isBusy={pendingDecision === 'dismiss'}
          onPress={dismiss}
          style={styles.action}
        />
        <Button
          label={t('reportQueue.remove')}
          isBusy={pendingDecision === 'remove'}
          onPress={remove}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg },
  content: { gap: SPACE.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.xs },
  action: { flexGrow: 1 },
});
