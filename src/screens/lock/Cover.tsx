import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { AppMark } from '@/components/AppMark';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePalette } from '@/hooks/use-palette';
import { space } from '@/theme';

/** Lies above every screen and sheet. */
export function Cover({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const page = (
    <Column
      align="center"
      justify="center"
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: usePalette().background, padding: space.xl },
      ]}
    >
      <AppMark size={96} />
      <Text variant="verdict" heading={1}>
        {t('common.appName')}
      </Text>
      {children}
    </Column>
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
