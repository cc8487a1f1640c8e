import type { Terms } from '@giaplai/core/contracts/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { useFormat } from '@/hooks/use-format';
import { useVocabulary } from '@/hooks/use-vocabulary';

export function SignedTerms({
  terms: { number, type, valueVnd, endDate },
}: {
  terms: Terms;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const vocabulary = useVocabulary();
  return (
    <Card>
      <CardRow label={t('proof.number')} value={number} />
      <CardRow label={t('proof.type')} value={vocabulary.contractType(type)} />
      <CardRow label={t('proof.value')} value={valueVnd === null ? null : format.money(valueVnd)} />
      <CardRow label={t('proof.endDate')} value={endDate && format.date(endDate)} />
    </Card>
  );
}
