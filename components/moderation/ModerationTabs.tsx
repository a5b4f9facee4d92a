import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useEventQueueCount } from '@/hooks/moderation/use-event-queue';
import { usePhotoQueueCount } from '@/hooks/moderation/use-photo-queue';
import { usePlaceQueueCount } from '@/hooks/moderation/use-place-queue';
import { useReportQueueCount } from '@/hooks/moderation/use-report-queue';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { EventQueue } from './EventQueue';
import { PhotoQueue } from './PhotoQueue';
import { PlaceQueue } from './PlaceQueue';
import { ReportQueue } from './ReportQueue';

export const MODERATION_TABS = ['events', 'photos', 'reports', 'places'] as const;
export type ModerationTab = (typeof MODERATION_TABS)[number];

/** Below this window width, four labels with counts need the screen's margins too. */
const MIN_WIDTH_FOR_MARGINS = 360;

interface ModerationTabsProps {
  tab: ModerationTab;
  onChange: (tab: ModerationTab) => void;
}

function formatTabLabel(tab: ModerationTab, size: string | null): string {
  const label = t(`moderation.tabs.${tab}`);
  return size === null || size === '0' ? label : t('moderation.tabWithCount', { label, size });
}

export function ModerationTabs({ tab, onChange }: ModerationTabsProps): ReactNode {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_MARGINS;
  const counts: Record<ModerationTab, string | null> = {
    events: useEventQueueCount(),
    photos: usePhotoQueueCount(),
    reports: useReportQueueCount(),
    places: usePlaceQueueCount(),
  };
  const options = MODERATION_TABS.map(value => ({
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
