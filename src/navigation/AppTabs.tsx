import Ionicons from '@expo/vector-icons/Ionicons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { useTabs } from './use-tabs';

const { Trigger } = NativeTabs;

export function AppTabs({ unread }: { unread: number }): ReactNode {
  const palette = usePalette();
  return (
    <NativeTabs
      backgroundColor={palette.tabBar}
      tintColor={palette.text}
      iconColor={{ default: palette.secondary, selected: palette.text }}
      labelStyle={{ default: { color: palette.secondary }, selected: { color: palette.text } }}
      indicatorColor={palette.indicator}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {useTabs(unread).map(({ name, label, icon, symbol, badge, hidden }) => (
        // On iOS the screen frame applies the insets itself.
        <Trigger
          key={name}
          name={name}
          hidden={hidden}
          disableAutomaticContentInsets={Platform.OS === 'ios'}
        >
          <Trigger.Label>{label}</Trigger.Label>
          <Trigger.Icon
            sf={{ default: symbol, selected: `${symbol}.fill` }}
            src={<Trigger.VectorIcon family={Ionicons} name={`${icon}-outline`} />}
          />
          {!!badge && <Trigger.Badge>{badge}</Trigger.Badge>}
        </Trigger>
      ))}
    </NativeTabs>
  );
}
