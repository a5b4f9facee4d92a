import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { QUEUE_NAMES, type QueueName, useQueueCounts } from '@/hooks/moderation/use-queue-counts';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { EventQueue } from './EventQueue';
import { PhotoQueue } from './PhotoQueue';
import { PlaceQueue } from './PlaceQueue';
import { ReportQueue } from './ReportQueue';

/** Below this window width, four labels with counts need the screen's margins too. */
const MIN_WIDTH_FOR_MARGINS = 360;

interface ModerationTabsProps {
  tab: QueueName;
  onChange: (tab: QueueName) => void;
}

function formatTabLabel(tab: QueueName, size: string | null): string {
  const label = t(`moderation.tabs.${tab}`);
  return size === null || size === '0' ? label : t('moderation.tabWithCount', { label, size });
}

export function ModerationTabs({ tab, onChange }: ModerationTabsProps): ReactNode {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_MARGINS;
  const counts = useQueueCounts();
  const options = QUEUE_NAMES.map(value => ({
    value,
    label: formatTabLabel(value, counts[value]),
  }));

  return (
    <>
      <View style={[styles.tabs, isNarrow && styles.narrowTabs]}>
        <SegmentedControl options={options} value={tab} onChange={onChange} />
      </View>
      {tab === 'events' && <EventQueue />}
      {tab === 'photos' && <PhotoQueue />}
      {tab === 'places' && <PlaceQueue />}
      {tab === 'reports' && <ReportQueue />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.edge, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  narrowTabs: { paddingHorizontal: SPACE.sm },
});
