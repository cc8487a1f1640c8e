import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { opacity, space } from '@/theme';
import { FieldMessage, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleProps extends Omit<FieldProps, 'optional'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function Checkbox({
  label,
  hint,
  error,
  disabled,
  value,
  onChange,
}: ToggleProps): ReactNode {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, disabled && { opacity: opacity.disabled }]}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={24}
          tone={error ? 'error' : 'text'}
        />
        <Column gap="xxs" grow>
          <Text>{label}</Text>
          <FieldMessage hint={hint} />
        </Column>
      </Touchable>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: 10 },
});
