import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { space } from '@/theme';
import { Column } from './Stack';
import { Text } from './Text';

export function LoadingState({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Column align="center" justify="center" style={{ flexGrow: 1, padding: space.xxl }}>
      <ActivityIndicator aria-label={label ?? t('common.loading')} color={palette.secondary} />
      {!!label && (
        <Text variant="note" tone="secondary" centered>
          {label}
        </Text>
      )}
    </Column>
  );
}
