import { dateInVietnam } from '@giaplai/core/calendar';
import { contractTypes } from '@giaplai/core/contracts/terms';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FormDate, FormSelect, FormSwitch, FormText } from '@/components/FormFields';
import { FormMoney } from '@/components/FormMoney';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { useVocabulary } from '@/hooks/use-vocabulary';
import { TypeWarning } from './TypeWarning';
import type { Desk } from './use-desk';

type FieldsProps = Pick<Desk['form'], 'control'>;

export function TermsFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const [type, startDate] = useWatch({ control, name: ['type', 'startDate'] });
  const types = [...new Set([...contractTypes, type])].map((value) => ({
    value,
    label: vocabulary.contractType(value),
  }));
  return (
    <Column gap="lg">
      <FormText control={control} name="title" label={t('terms.title')} />
      <FormSelect control={control} name="type" label={t('terms.type')} options={types} />
      <TypeWarning type={type} />
      <FormMoney
        control={control}
        name="valueVnd"
        label={t('terms.valueVnd')}
        hint={t('compose.valueHint')}
        optional
      />
      <Row align="flex-start" gap="md" wrap>
        <Column grow style={{ minWidth: 190 }}>
          <FormDate control={control} name="startDate" label={t('terms.startDate')} />
        </Column>
        <Column grow style={{ minWidth: 190 }}>
          <FormDate
            control={control}
            name="endDate"
            label={t('terms.endDate')}
            optional
            min={startDate ?? undefined}
          />
        </Column>
      </Row>
    </Column>
  );
}

/** What most contracts do without, behind one button. */
export function FurtherTerms({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const values = useWatch({
    control,
    name: ['number', 'deadline', 'signInOrder', 'requireVideoKyc', 'requireVerifiedViewers'],
  });
  const [open, setOpen] = useState(false);
  const [today] = useState(() => dateInVietnam(new Date()));
  if (!open && values.some(Boolean)) setOpen(true);
  if (!open)
    return (
      <Button
        label={t('compose.showOptions')}
        icon="options-outline"
        variant="plain"
        compact
        onPress={() => setOpen(true)}
      />
    );
  return (
    <Section title={t('compose.options')} icon="options-outline">
      <Column gap="lg">
        <FormText
          control={control}
          name="number"
          label={t('terms.number')}
          placeholder={`01/${today.slice(0, 4)}/HĐMB`}
          autoCapitalize="characters"
          optional
        />
        <FormDate
          control={control}
          name="deadline"
          label={t('terms.deadline')}
          hint={t('compose.deadlineHint')}
          min={today}
          optional
        />
        <FormSwitch
          control={control}
          name="signInOrder"
          label={t('terms.signInOrder')}
          hint={t('compose.orderHint')}
        />
        <FormSwitch
          control={control}
          name="requireVideoKyc"
          label={t('terms.requireVideoKyc')}
          hint={t('compose.videoHint')}
        />
        <FormSwitch
          control={control}
          name="requireVerifiedViewers"
          label={t('terms.requireVerifiedViewers')}
          hint={t('compose.viewersHint')}
        />
      </Column>
    </Section>
  );
}
