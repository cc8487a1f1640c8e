import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastOutlet } from '@/contexts/ToastContext';
import { SurfaceContext, usePalette } from '@/hooks/use-palette';
import { layout, radius, space } from '@/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  children?: ReactNode;
  footer?: ReactNode;
}

/** Sits at the foot of a phone, and in the middle of anything wider. */
export function Sheet({ visible, title, onClose, children, footer }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const centered = useWindowDimensions().width > layout.dialog + 2 * space.xl;
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  if (!visible) return null;
  // Without a line, a form that is cut between two fields looks complete.
  const divider = needed > room + 1 && [styles.divider, { borderColor: palette.indicator }];
  const shape = centered ? styles.dialog : { paddingBottom: insets.bottom };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.select({ native: 'fade' })}
      aria-label={title}
      onRequestClose={onClose}
    >
      <SurfaceContext value="sheet">
        <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.stage, { paddingTop: insets.top + space.xl }, centered && styles.centered]}
        >
          {/* A sheet with a footer may hold typed text, which a stray tap must not discard. */}
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => !footer}
            onResponderRelease={onClose}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              shape,
              { backgroundColor: palette.sheet, borderColor: palette.border },
            ]}
          >
            <Row style={styles.heading}>
              <Text variant="title" heading={2} maxFontSizeMultiplier={1.5} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            {children && (
              <ScrollView
                tabIndex={Platform.select({ web: 0 })}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
                onContentSizeChange={(_, height) => setNeeded(height)}
              >
                {children}
              </ScrollView>
            )}
            {footer && (
              <Column gap="sm" style={[styles.footer, divider]}>
                {footer}
              </Column>
            )}
          </View>
        </KeyboardAvoidingView>
        <ToastOutlet />
      </SurfaceContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  dialog: {
    width: layout.dialog,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    padding: space.sm,
    marginBottom: space.xl,
  },
  heading: { paddingHorizontal: layout.gutter, paddingTop: space.md, paddingBottom: space.xs },
  title: { flex: 1 },
  content: { gap: space.lg, padding: layout.gutter, paddingTop: space.xs },
  footer: { padding: layout.gutter, paddingTop: space.sm },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: space.md },
});
