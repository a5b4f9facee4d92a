import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AttendedEventList,
  HostedEventList,
  OWN_EVENT_TABS,
  UpcomingEventList,
} from '@/components/events/OwnEventList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useUserId } from '@/hooks/session/session-store';
import { openSignIn } from '@/hooks/session/use-member-action';
import { t } from '@/lib/i18n';
import { SPACE } from '@/theme/tokens';

export default function OwnEventsScreen(): ReactNode {
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = OWN_EVENT_TABS.find(value => value === params.tab) ?? 'upcoming';

  if (useUserId() === null) {
    const prompt = t('ownEvents.signInPrompt');
    return (
      <Screen>
        <ScrollBody>
          <EmptyState
            illustration="world-map"
            title={t('ownEvents.title')}
            message={t('ownEvents.guestMessage')}
            action={{ label: t('common.signIn'), onPress: () => openSignIn(prompt) }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  return (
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
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.edge, paddingVertical: SPACE.xs },
});
