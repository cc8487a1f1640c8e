import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { usePalette } from '@/hooks/use-palette';
import { radius, space } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

/** Pills that share the width, and scroll sideways when their labels need more. */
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
  // Four must fit a small phone. Of more, one should be cut, to show that they scroll.
  const paddingHorizontal = options.length > 4 ? space.lg : space.sm;

  return (
    <View
      style={[styles.track, { backgroundColor: palette.card, borderColor: palette.border }]}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scroller}
        horizontal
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
