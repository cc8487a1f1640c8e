import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppMark } from '@/components/AppMark';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { about } from '@/lang/info/about';
import { InfoGroup } from './InfoGroup';
import { OperatorGroup } from './OperatorGroup';
import { Passages } from './Passages';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.about')} grouped>
      <Column gap="xs" align="center">
        <AppMark size={84} />
        <Text variant="verdict">{t('common.appName')}</Text>
        <Text variant="note" tone="secondary">
          {t('info.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Column>
      <Passages article={about} />
      <OperatorGroup />
      <InfoGroup except="about" />
    </Screen>
  );
}
