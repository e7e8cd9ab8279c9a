import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { BottomTabBar } from '@/components/shell/BottomTabBar';

export const unstable_settings = { anchor: 'agenda' };

export default function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabBar {...props} />} />
  );
}
