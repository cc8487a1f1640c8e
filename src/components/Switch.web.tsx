import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { brand, opacity, space } from '@/theme';
import type { ToggleProps } from './Checkbox';
import { FieldMessage } from './Field';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Browsers have no switch, and react-native-web's is too small for a thumb. */
export function Switch({ label, hint, error, disabled, value, onChange }: ToggleProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && { opacity: opacity.disabled }]}
    >
      <Column gap="xxs" grow>
        <Text>{label}</Text>
        <FieldMessage hint={hint} error={error} />
      </Column>
      <View
        style={[styles.track, { backgroundColor: value ? palette.success : palette.fieldBorder }]}
      >
        <View style={[styles.thumb, value && styles.on]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 48, padding: space.xxs, borderRadius: 14 },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: brand.paper },
  on: { alignSelf: 'flex-end' },
});
