import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useWide } from '@/hooks/use-wide';
import { TabBar } from './TabBar';
import { useTabs } from './use-tabs';

export function AppTabs({ unread }: { unread: number }): ReactNode {
  const tabs = useTabs(unread);
  const wide = useWide();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs.filter(({ hidden }) => !hidden)}
          current={state.routes[state.index]?.name}
          upright={wide}
          onChoose={(name) =>
            navigation.navigate(name, state.routes.find((route) => route.name === name)?.params)
          }
        />
      )}
    >
      {tabs.map(({ name, hidden }) => (
        <Tabs.Protected key={name} guard={!hidden}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
