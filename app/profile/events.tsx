import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AttendedEventList,
  HostedEventList,
  OWN_EVENT_TABS,
  UpcomingEventList,
} from '@/components/events/OwnEventList';
import { MemberGate } from '@/components/ui/MemberGate';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

export default function OwnEventsScreen(): ReactNode {
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = OWN_EVENT_TABS.find(value => value === params.tab) ?? 'upcoming';

  return (
    <MemberGate title={t('ownEvents.title')} prompt={t('ownEvents.signInPrompt')}>
      <Screen title={t('ownEvents.title')}>
        <View style={styles.tabs}>
          <SegmentedControl
            options={OWN_EVENT_TABS.map(value => ({ value, label: t(`ownEvents.tabs.${value}`) }))}
            value={tab}
            onChange={value => router.setParams({ tab: value })}
          />
        </View>
        {tab === 'upcoming' && <UpcomingEventList />}
        {tab === 'hosted' && <HostedEventList />}
        {tab === 'attended' && <AttendedEventList />}
      </Screen>
    </MemberGate>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.edge, paddingVertical: SPACE.xs },
});
