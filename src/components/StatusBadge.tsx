import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { fillOf, radius, space, type Tone } from '@/theme';
import { Icon, toneIcons, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface StatusBadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusBadge({ label, tone, icon = toneIcons[tone] }: StatusBadgeProps): ReactNode {
  const backgroundColor = fillOf(usePalette(), tone);
  // The outer row keeps the pill as wide as its label in any parent.
  return (
    <Row style={styles.shrinking}>
      <Row gap="xs" style={[styles.pill, styles.shrinking, { backgroundColor }]}>
        <Icon name={icon} size={14} tone={tone} />
        <Text variant="badge" tone={tone} style={styles.shrinking}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.row, paddingHorizontal: space.sm, paddingVertical: 3 },
  shrinking: { flexShrink: 1 },
});
