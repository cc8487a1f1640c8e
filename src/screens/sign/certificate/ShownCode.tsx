import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { typography } from '@/theme';

/** A short code to read off this screen, under whatever goes with it. */
export function ShownCode({
  label,
  code,
  children,
}: {
  label: string;
  code: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      {children}
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="verdict" centered selectable maxFontSizeMultiplier={1.3} style={styles.code}>
        {code}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  code: { fontFamily: typography.mono.fontFamily, letterSpacing: 2 },
});
