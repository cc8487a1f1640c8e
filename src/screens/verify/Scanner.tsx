import { lookUpCodeIn } from '@giaplai/core/anchors/look-up';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { haptics } from '@/platform/haptics';
import { serverUrl } from '@/platform/server-url';
import { useIsSeen } from '@/screens/lock/use-is-seen';
import { radius } from '@/theme';
import { prepareScanner } from './prepare-scanner';
import { ScanLens } from './ScanLens';

export function Scanner(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const isSeen = useIsSeen();
  const [stage, setStage] = useState<'preparing' | 'scanning' | 'failed'>('preparing');
  const [problem, setProblem] = useState<string>();
  // The camera reports a code many times a second, also while the screen is being left.
  const isRead = useRef(false);
  useEffect(() => {
    prepareScanner().then(
      () => setStage('scanning'),
      () => setStage('failed'),
    );
  }, []);

  function read(text: string): void {
    if (isRead.current) return;
    try {
      const code = lookUpCodeIn(text, serverUrl());
      isRead.current = true;
      haptics.tap();
      router.replace(`/check/${code}`);
    } catch (error) {
      setProblem(format.error(error));
    }
  }

  if (stage === 'failed') return <Banner tone="error" message={t('verify.cameraFailed')} />;
  return (
    <>
      <View style={[styles.window, { backgroundColor: palette.card }]}>
        {stage === 'scanning' && isSeen && (
          <ScanLens onCode={read} onFailure={() => setStage('failed')} />
        )}
      </View>
      <Text tone="secondary" centered>
        {t('verify.aim')}
      </Text>
      {!!problem && <Banner tone="warning" message={problem} />}
    </>
  );
}

const styles = StyleSheet.create({
  window: { aspectRatio: 1, borderRadius: radius.card, overflow: 'hidden' },
});
