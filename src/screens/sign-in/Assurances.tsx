import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

const assurances = [
  { name: 'sealed', icon: 'lock-closed-outline' },
  { name: 'verified', icon: 'id-card-outline' },
  { name: 'proved', icon: 'shield-checkmark-outline' },
] as const;

export function Assurances(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xl">
      {assurances.map(({ name, icon }) => (
        <Row key={name} gap="lg" align="flex-start">
          <Icon name={icon} size={24} />
          <Column gap="xxs" grow>
            <Text variant="value">{t(`account.${name}Title`)}</Text>
            <Text variant="note" tone="secondary">
              {t(`account.${name}Text`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
