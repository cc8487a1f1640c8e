import { amountInWords } from '@giaplai/core/text/amount-in-words';
import { parseMoney } from '@giaplai/core/text/money';
import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useFormat } from '@/hooks/use-format';
import type { FieldProps } from './Field';
import { FormText } from './FormFields';

interface FormMoneyProps<Values extends FieldValues, Parsed> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Parsed>;
  /** Holds the text as typed, for `moneySchema`. */
  name: FieldPath<Values>;
}

/** Echoes the figure and the words. It has the full keyboard, since people type "1,5 tỷ". */
export function FormMoney<Values extends FieldValues, Parsed>({
  hint,
  ...field
}: FormMoneyProps<Values, Parsed>): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const format = useFormat();
  const parsed = parseMoney(useWatch({ control: field.control, name: field.name }) ?? '');
  const value = 'value' in parsed ? parsed.value : null;
  const echo = value === null ? hint : `${format.money(value)} · ${amountInWords(value, language)}`;
  return (
    <FormText
      {...field}
      hint={echo}
      suffix="VND"
      placeholder={t('documents.moneyExample')}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
