import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { inkOf, layout, radius, space, type Ink, type Palette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looks = {
  primary: { fill: 'text', ink: 'inverse' },
  secondary: { fill: 'neutralFill', ink: 'text' },
  destructive: { fill: 'errorFill', ink: 'error' },
  plain: { fill: null, ink: 'primary' },
} as const satisfies Record<string, { fill: keyof Palette | null; ink: Ink }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof looks;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shown beneath; says why the button is disabled. */
  hint?: string | null;
  /** Smaller, and only as wide as its label. */
  compact?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  hint,
  compact,
  grow,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const look = looks[variant];
  const ink = disabled ? 'secondary' : look.ink;
  const fill = look.fill && palette[disabled ? 'neutralFill' : look.fill];
  return (
    <Column gap="xs" grow={grow} align={compact ? 'flex-start' : undefined} style={styles.frame}>
      <Touchable
        aria-label={label}
        aria-busy={busy}
        accessibilityHint={hint ?? undefined}
        disabled={disabled || busy}
        onPress={onPress}
        style={[
          styles.button,
          compact && styles.compact,
          grow && styles.grown,
          fill ? { backgroundColor: fill } : styles.bare,
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={inkOf(palette, ink)} />
        ) : (
          icon && <Icon name={icon} tone={ink} size={compact ? 18 : 20} />
        )}
        <Text
          variant={compact ? 'segment' : 'value'}
          tone={ink}
          centered
          maxFontSizeMultiplier={grow ? 1.5 : undefined}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      {!!hint && (
        <Text variant="note" tone="secondary" centered={!compact}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  button: {
    minHeight: layout.control,
    minWidth: layout.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
  compact: { minHeight: layout.touchTarget },
  grown: { flexGrow: 1, paddingHorizontal: space.sm },
  bare: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
