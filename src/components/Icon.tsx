import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { inkOf, type Ink, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'close-circle',
};

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

/** Decoration only: the words beside it carry the meaning. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactNode {
  const color = inkOf(usePalette(), tone);
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}
