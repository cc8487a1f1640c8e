import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { layout, opacity } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ role = 'button', onPress, style, ...rest }: TouchableProps): ReactNode {
  const control = useRef<View>(null);
  const wasPressed = useRef(false);
  const busy = rest['aria-busy'];
  useEffect(() => {
    if (busy || Platform.OS !== 'web') return;
    // A browser takes the focus from a button that is disabled while it works.
    if (wasPressed.current && document.activeElement === document.body)
      (control.current as unknown as HTMLElement | null)?.focus({ preventScroll: true });
    wasPressed.current = false;
  }, [busy]);
  // react-native-web answers the space bar for buttons only.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || role === 'link' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      ref={control}
      onPress={() => {
        wasPressed.current = true;
        onPress();
      }}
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
