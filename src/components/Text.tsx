import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { inkOf, typography, type Ink } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Ink;
  centered?: boolean;
  /** Marks a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  heading,
  style,
  ...rest
}: TextProps): ReactNode {
  const color = inkOf(usePalette(), tone);
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[typography[variant], { color }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
