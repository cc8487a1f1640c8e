import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark } from '@/components/AppMark';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/use-palette';
import { radius, space } from '@/theme';
import type { Tab } from './use-tabs';

interface TabBarProps {
  tabs: Tab[];
  current?: string;
  /** A rail down the side, for wide windows. */
  upright: boolean;
  onChoose(name: string): void;
}

/** The browser's counterpart of the system tab bar. */
export function TabBar({ tabs, current, upright, onChoose }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[
        { backgroundColor: palette.tabBar, borderColor: palette.indicator, paddingBottom: bottom },
        upright ? styles.rail : styles.bar,
      ]}
    >
      {upright && <AppMark size={44} />}
      <View role="tablist" style={upright ? styles.stacked : styles.abreast}>
        {tabs.map(({ name, label, icon, badge }) => {
          const selected = name === current;
          const tone = selected ? 'text' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={badge ? `${label}, ${t('common.unread', { number: badge })}` : label}
              onPress={() => onChoose(name)}
              style={[styles.tab, !upright && styles.equal]}
            >
              <View style={[styles.pill, selected && { backgroundColor: palette.indicator }]}>
                <Icon name={selected ? icon : `${icon}-outline`} size={22} tone={tone} />
                {!!badge && (
                  <Text
                    variant="badge"
                    tone="inverse"
                    centered
                    allowFontScaling={false}
                    style={[styles.badge, { backgroundColor: palette.error }]}
                  >
                    {badge}
                  </Text>
                )}
              </View>
              <Text
                variant={selected ? 'badge' : 'small'}
                tone={tone}
                centered
                maxFontSizeMultiplier={1.5}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  rail: {
    width: 96,
    borderRightWidth: StyleSheet.hairlineWidth,
    alignItems: 'center',
    gap: space.xl,
    paddingTop: space.xl,
  },
  stacked: { alignSelf: 'stretch', gap: space.xs },
  abreast: { flexDirection: 'row' },
  equal: { flex: 1 },
  tab: {
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    outlineOffset: -4,
  },
  pill: { width: 60, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -3,
    left: 33,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: 9,
  },
});
