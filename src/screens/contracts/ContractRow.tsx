import type { ContractSummary } from '@giaplai/core/contracts/summary';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { ContractStatus } from '@/screens/contract/ContractStatus';
import { radius, space } from '@/theme';

interface ContractRowProps {
  contract: ContractSummary;
  /** Whether it is the one open beside the list. */
  isOpen: boolean;
  showsEnd: boolean;
  onOpen(contract: ContractSummary): void;
}

export const ContractRow = memo(function ContractRow({
  contract,
  isOpen,
  showsEnd,
  onOpen,
}: ContractRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { title, number, counterparties, valueVnd, updatedAt, awaitedAction } = contract;
  const { caseNumbers, endDate } = contract;
  return (
    <Touchable
      aria-current={isOpen}
      onPress={() => onOpen(contract)}
      style={[
        styles.row,
        { backgroundColor: palette.card, borderColor: isOpen ? palette.text : palette.card },
      ]}
    >
      <Column gap="xxs">
        {caseNumbers && (
          <Text variant="label">{t('contracts.inCase', { numbers: caseNumbers.join(', ') })}</Text>
        )}
        <Text variant="listTitle" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="note" tone="secondary" numberOfLines={2}>
          {counterparties.join(', ') || t('contracts.noCounterparty')}
        </Text>
      </Column>
      <Row wrap gap="xs">
        <ContractStatus contract={contract} />
        {awaitedAction && (
          <StatusBadge tone="warning" icon="hand-left" label={t(`contracts.${awaitedAction}`)} />
        )}
        {showsEnd && !!endDate && (
          <StatusBadge
            tone="neutral"
            icon="calendar-outline"
            label={t('contracts.ends', { date: format.date(endDate) })}
          />
        )}
      </Row>
      <Row wrap justify="space-between">
        <Text variant="small" tone="secondary" style={styles.contained}>
          {[number, format.recent(updatedAt)].filter(Boolean).join(' · ')}
        </Text>
        {valueVnd !== null && <Text variant="badge">{format.money(valueVnd)}</Text>}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    outlineOffset: -2,
  },
  contained: { maxWidth: '100%' },
});
