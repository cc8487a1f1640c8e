import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

const DIGITS = 6;

/** A one-time code. One input, so that pasting, autofill and screen readers all work. */
export function CodeField({ onChangeText, ...field }: TextFieldProps): ReactNode {
  return (
    <TextField
      kind="number"
      autoComplete="one-time-code"
      placeholder={'•'.repeat(DIGITS)}
      maxFontSizeMultiplier={1.5}
      style={styles.digits}
      onChangeText={(text) =>
        onChangeText?.(text.normalize('NFKC').replace(/\D/g, '').slice(0, DIGITS))
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  digits: {
    minHeight: 58,
    fontSize: 26,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    letterSpacing: 10,
    textAlign: 'center',
  },
});
