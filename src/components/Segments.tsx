import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { usePalette } from '@/hooks/use-palette';
import { radius, space } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

/** Pills that share the width, or scroll sideways with an arrow where more are hidden. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const palette = usePalette();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const [trackWidth, setTrackWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const [widths, setWidths] = useState<Partial<Record<Value, number>>>({});

  const before = options.slice(
    0,
    options.findIndex((option) => option.value === value),
  );
  const middle = before.reduce(
    (sum, option) => sum + (widths[option.value] ?? 0),
    (widths[value] ?? 0) / 2,
  );
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, middle - trackWidth / 2), animated });
  }, [middle, trackWidth, animated]);
  // Four must fit a small phone.
  const paddingHorizontal = options.length > 4 ? space.md : space.sm;
  const fullWidth = options.reduce((sum, option) => sum + (widths[option.value] ?? 0), 0);
  const beyond = { back: offset, forward: fullWidth - trackWidth - offset };

  return (
    <View
      style={[styles.track, { backgroundColor: palette.card, borderColor: palette.border }]}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scroller}
        horizontal
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.pills}
      >
        <View role="tablist" aria-label={label} style={styles.pills}>
          {options.map((option) => {
            const selected = option.value === value;
            const tone = selected ? 'primary' : 'secondary';
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent }) =>
                  setWidths((known) => ({ ...known, [option.value]: nativeEvent.layout.width }))
                }
                style={[
                  styles.pill,
                  { paddingHorizontal },
                  selected && { backgroundColor: palette.border },
                ]}
              >
                <Text variant="segment" tone={tone}>
                  {option.label}
                </Text>
                {!!option.count && (
                  <Text variant="small" tone={tone}>
                    {option.count}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      {(['back', 'forward'] as const).map(
        (side) =>
          beyond[side] > space.sm && (
            <View key={side} style={[styles.more, styles[side], { backgroundColor: palette.card }]}>
              <Icon name={`chevron-${side}`} size={16} tone="secondary" />
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    padding: 1,
    overflow: 'hidden',
  },
  more: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    pointerEvents: 'none',
  },
  back: { left: 0 },
  forward: { right: 0 },
  pills: { flexGrow: 1, flexDirection: 'row' },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.pill - 1,
    outlineOffset: -2,
  },
});
