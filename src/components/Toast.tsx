import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-palette';
import { layout, radius, space } from '@/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface ToastProps {
  message: string;
  failed: boolean;
}

export function Toast({ message, failed }: ToastProps): ReactNode {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View style={[styles.layer, { top: top + space.sm }]}>
      <Row
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.toast, { backgroundColor: failed ? palette.error : palette.text }]}
      >
        <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} tone="inverse" />
        <Text variant="segment" tone="inverse" style={styles.message}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: layout.gutter,
    right: layout.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: layout.narrow,
    borderRadius: radius.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  message: { flexShrink: 1 },
});
