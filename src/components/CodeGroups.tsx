import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

/** A long code, four groups to a line, to copy by hand or to read aloud. */
export function CodeGroups({ label, code }: { label: string; code: string }): ReactNode {
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <Text variant="mono" centered selectable style={styles.code}>
        {code.replace(/((?:\S+ ){3}\S+) /g, '$1\n')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xl },
  code: { fontSize: 20, lineHeight: 36, fontWeight: '600' },
});
