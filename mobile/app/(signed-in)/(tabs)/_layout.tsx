import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { behindDomainGate } from '@/components/frame/DomainGate';
import { TabBar, TABS } from '@/components/frame/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={behindDomainGate}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
