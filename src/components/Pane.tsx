import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/**
 * One of several views that take turns in the same room. It is drawn when first shown, and from
 * then on stays as it was left: scrolled, half typed or still uploading.
 */
export function Pane({ hidden, style, ...rest }: ViewProps & { hidden: boolean }): ReactNode {
  const [wasShown, setShown] = useState(!hidden);
  if (!hidden && !wasShown) setShown(true);
  if (!wasShown) return null;
  return (
    <View
      collapsable={false}
      aria-hidden={hidden}
      style={[styles.pane, style, hidden && styles.hidden]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  // Under `display: 'none'` iOS destroys the native views, and their scroll positions with them.
  hidden: {
    ...StyleSheet.absoluteFill,
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select<object>({ web: { visibility: 'hidden' } }),
  },
});
