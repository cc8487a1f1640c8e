import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout, opacity } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ role = 'button', onPress, style, ...rest }: TouchableProps): ReactNode {
  // react-native-web answers the space bar for buttons only.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || role === 'link' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed, hovered }) => [
        { minHeight: layout.touchTarget },
        style,
        hovered && !rest.disabled && { opacity: opacity.hovered },
        pressed && { opacity: opacity.pressed },
      ]}
      {...(Platform.OS === 'web' && { onKeyDown })}
      {...rest}
    />
  );
}
