import { use, useId, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { textScale } from '@/platform/text-scale';
import { space, typography } from '@/theme';
import { Field, useFieldBox, type FieldProps } from './Field';
import { FrozenContext } from './Freezable';
import { IconButton } from './IconButton';
import { Text } from './Text';

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  number: { ...verbatim, inputMode: 'numeric' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Chooses the keypad and what the system may fill in. */
  kind?: keyof typeof kinds;
  /** Inside the box, after the text: a unit or a button. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  optional,
  disabled,
  kind = 'text',
  suffix,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const frozen = use(FrozenContext);
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const box = useFieldBox({ error, disabled }, focused);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <Field label={label} hint={hint} error={error} optional={optional} messageId={messageId}>
      <View style={box}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? messageId : undefined}
          // A browser would otherwise keep contract text in its form history.
          autoComplete="off"
          readOnly={frozen || disabled}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={palette.secondary}
          style={[
            bareInput,
            input.multiline && styles.multiline,
            { color: disabled ? palette.secondary : palette.text },
            style,
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            // An error that shows on leaving moves the page, so the click that left must land first.
            if (Platform.OS === 'web' && onBlur && document.querySelector('button:active'))
              addEventListener('mouseup', () => setTimeout(() => onBlur(event)), { once: true });
            else onBlur?.(event);
          }}
          {...kinds[kind]}
          {...input}
        />
        {typeof suffix === 'string' ? (
          <Text tone="secondary" style={styles.unit}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            variant="plain"
            tone="secondary"
            label={t(revealed ? 'common.conceal' : 'common.reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box around the input shows the focus.
  bare: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontSize: typography.body.fontSize * textScale,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 104,
    paddingVertical: space.md,
    lineHeight: typography.body.lineHeight * textScale,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: space.md },
});

export const bareInput = styles.bare;
