import type { RegisterEntry } from '@giaplai/core/organisations/register';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { radius, space } from '@/theme';
import { ContractStatus } from '../contract/ContractStatus';

export function RegisterRow({ entry }: { entry: RegisterEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { card } = usePalette();
  const { id, title, counterparties, representatives, endDate, valueVnd } = entry;
  return (
    <Touchable
      onPress={() => router.push(`/contracts/${id}`)}
      style={[styles.row, { backgroundColor: card }]}
    >
      <Column gap="xxs">
        <Text variant="listTitle" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="note" tone="secondary" numberOfLines={2}>
          {counterparties.join(', ')}
        </Text>
      </Column>
      <Row wrap gap="xs">
        <ContractStatus contract={entry} />
        {representatives.length > 0 && (
          <StatusBadge tone="neutral" icon="person" label={representatives.join(', ')} />
        )}
      </Row>
      <Row wrap justify="space-between">
        <Text variant="small" tone="secondary">
          {endDate ? t('contracts.ends', { date: format.date(endDate) }) : t('register.noEnd')}
        </Text>
        {valueVnd !== null && <Text variant="badge">{format.money(valueVnd)}</Text>}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, padding: space.md, borderRadius: radius.row },
});
