import type { ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { inkOf, layout, opacity, type Ink } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'filled' | 'plain';
  tone?: Ink;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  tone = 'text',
  busy,
  disabled,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const ink = variant === 'filled' ? 'inverse' : tone;
  const looks = {
    outlined: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
    filled: { backgroundColor: palette.text },
    plain: null,
  };
  // react-native-web passes no `title` on.
  const nameOnHover = (circle: unknown): void =>
    (circle as HTMLElement | null)?.setAttribute('title', label);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.target, disabled && { opacity: opacity.disabled }]}
    >
      <View ref={Platform.select({ web: nameOnHover })} style={[styles.circle, looks[variant]]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={inkOf(palette, ink)} />
        ) : (
          <Icon name={icon} size={22} tone={ink} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: layout.touchTarget,
    borderRadius: layout.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
