import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import { contractTypes } from '@giaplai/core/contracts/terms';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Choices } from '@/components/Choices';
import { FormDate, FormSelect, FormText } from '@/components/FormFields';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { filtersSchema, type Filters } from './filters';

const SOON_DAYS = 30;

interface FilterSheetProps {
  filters: Filters;
  onApply(filters: Filters): void;
  onClose(): void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const {
    only = '' as const,
    counterparty = '',
    type = '',
    endsFrom = null,
    endsBy = null,
  } = filters;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(filtersSchema),
    defaultValues: { only, counterparty, type, endsFrom, endsBy },
  });
  const { field: shown } = useController({ control, name: 'only' });

  const endSoon = (): void => {
    const today = dateInVietnam(new Date());
    setValue('endsFrom', today);
    setValue('endsBy', addDays(today, SOON_DAYS));
  };

  return (
    <Sheet
      visible
      title={t('contracts.filters')}
      onClose={onClose}
      footer={
        <Row>
          <Button
            grow
            variant="secondary"
            label={t('contracts.clearFilters')}
            onPress={() => onApply({})}
          />
          <Button
            grow
            label={t('contracts.apply')}
            onPress={handleSubmit((chosen) => onApply(chosen))}
          />
        </Row>
      }
    >
      <Choices
        label={t('contracts.show')}
        value={shown.value}
        onChange={shown.onChange}
        options={[
          { value: '', label: t('contracts.all') },
          { value: 'needs_action', label: t('contracts.needs_action') },
          { value: 'disputed', label: t('contracts.disputed') },
        ]}
      />
      <FormText
        control={control}
        name="counterparty"
        label={t('contracts.counterparty')}
        optional
      />
      <FormSelect
        control={control}
        name="type"
        label={t('contract.type')}
        options={[
          { value: '', label: t('contracts.anyType') },
          ...contractTypes.map((value) => ({ value, label: t(`contractType.${value}`) })),
        ]}
      />
      <FormDate control={control} name="endsFrom" label={t('contracts.endsFrom')} optional />
      <FormDate control={control} name="endsBy" label={t('contracts.endsBy')} optional />
      <Button
        compact
        variant="plain"
        label={t('contracts.endingSoon', { days: SOON_DAYS })}
        onPress={endSoon}
      />
    </Sheet>
  );
}
