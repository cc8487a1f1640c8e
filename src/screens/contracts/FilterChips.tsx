import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { useVocabulary } from '@/hooks/use-vocabulary';
import { radius, space } from '@/theme';
import type { Filters } from './filters';

interface FilterChipsProps {
  filters: Filters;
  onChange(filters: Filters): void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const vocabulary = useVocabulary();
  const backgroundColor = usePalette().neutralFill;
  const { only, counterparty, type, endsFrom, endsBy } = filters;
  const names = {
    only: only && t(`contracts.${only}`),
    counterparty,
    type: type && vocabulary.contractType(type),
    endsFrom: endsFrom && `${t('contracts.endsFrom')} ${format.date(endsFrom)}`,
    endsBy: endsBy && `${t('contracts.endsBy')} ${format.date(endsBy)}`,
  };
  return Object.entries(names).map(
    ([filter, name]) =>
      name && (
        <Touchable
          key={filter}
          aria-label={t('contracts.removeFilter', { name })}
          onPress={() => onChange({ ...filters, [filter]: undefined })}
          style={[styles.chip, { backgroundColor }]}
        >
          <Text variant="segment" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Icon name="close" size={16} />
        </Touchable>
      ),
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
});
