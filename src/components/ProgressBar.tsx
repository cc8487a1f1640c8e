import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const percent = Math.round(value * 100);
  return (
    <Column
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Row>
        <Text variant="note" tone="secondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="label">{percent}%</Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: palette.border }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.primary }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, bar: { height: 6, borderRadius: 3 } });
