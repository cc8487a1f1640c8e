import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { AppMark } from '@/components/AppMark';
import { Text } from '@/components/Text';
import { usePalette } from '@/hooks/use-palette';
import { space } from '@/theme';

/** Lies above every screen and sheet. */
export function Cover({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const page = (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().background }]}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
    >
      <AppMark size={96} />
      <Text variant="verdict" heading={1} maxFontSizeMultiplier={1.5}>
        {t('common.appName')}
      </Text>
      {children}
    </ScrollView>
  );
  // iOS presents no modal while a sheet is open.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{page}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {page}
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.xxl,
  },
});
