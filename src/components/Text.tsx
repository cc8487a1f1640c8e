import type { ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { textScale } from '@/platform/text-scale';
import { inkOf, typography, type Ink } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Ink;
  centered?: boolean;
  /** Marks a heading of this level. */
  heading?: 1 | 2 | 3;
}

/** Even lines, so that no word stands alone beneath a centred one. */
const balanced = {
  textAlign: 'center',
  ...Platform.select({ web: { textWrap: 'balance' } }),
} as const;

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  heading,
  style,
  ...rest
}: TextProps): ReactNode {
  const color = inkOf(usePalette(), tone);
  const type = typography[variant];
  const scale =
    rest.allowFontScaling === false
      ? 1
      : Math.min(textScale, rest.maxFontSizeMultiplier ?? Infinity);
  const size = { fontSize: type.fontSize * scale, lineHeight: type.lineHeight * scale };
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      textBreakStrategy={centered ? 'balanced' : undefined}
      style={[type, size, { color }, centered && balanced, style]}
      {...rest}
    />
  );
}
