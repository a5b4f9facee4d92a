import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/app/TabBar';
import { HasTabBarContext } from '@/hooks/core/use-bottom-inset';

export default function TabsLayout(): ReactNode {
  return (
    <HasTabBarContext value>
      <Tabs tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }} />
    </HasTabBarContext>
  );
}
