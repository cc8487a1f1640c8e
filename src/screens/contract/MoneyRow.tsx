import { amountInWords } from '@giaplai/core/text/amount-in-words';
import type { ReactNode } from 'react';
import { CardRow } from '@/components/CardRow';
import { Text } from '@/components/Text';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useFormat } from '@/hooks/use-format';

interface MoneyRowProps {
  label: string;
  value: number | null;
  children?: ReactNode;
}

/** In figures and in words, as Vietnamese contracts state it. */
export function MoneyRow({ label, value, children }: MoneyRowProps): ReactNode {
  const format = useFormat();
  const { language } = usePreferences();
  if (value === null) return null;
  return (
    <CardRow label={label} value={format.money(value)}>
      <Text variant="note" tone="secondary">
        {amountInWords(value, language)}
      </Text>
      {children}
    </CardRow>
  );
}
