import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { brand, layout } from '@/theme';
import type { ToggleProps } from './Checkbox';
import { FieldMessage } from './Field';
import { Column, Row } from './Stack';
import { Text } from './Text';

export function Switch({ label, hint, error, disabled, value, onChange }: ToggleProps): ReactNode {
  const palette = usePalette();
  return (
    <Row gap="md" style={{ minHeight: layout.touchTarget }}>
      <Column gap="xxs" grow>
        <Text>{label}</Text>
        <FieldMessage hint={hint} error={error} />
      </Column>
      <NativeSwitch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        thumbColor={brand.paper}
        trackColor={{ true: palette.success, false: palette.fieldBorder }}
      />
    </Row>
  );
}
