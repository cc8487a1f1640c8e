import { currentVersion } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { useVocabulary } from '@/hooks/use-vocabulary';
import { MoneyRow } from './MoneyRow';

const conditions = ['signInOrder', 'requireVideoKyc', 'requireVerifiedViewers'] as const;

export function TermsSection({ state }: { state: ContractState }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const vocabulary = useVocabulary();
  const { contract } = state;
  const signed = currentVersion(state).statement.terms;
  const originally = (value: string | null): ReactNode => (
    <Text variant="note" tone="primary">
      {t('contract.originally', { value: value ?? t('contract.notStated') })}
    </Text>
  );
  return (
    <Section title={t('contract.terms')} icon="reader-outline">
      <Card>
        <CardRow label={t('contract.number')} value={contract.number} />
        <CardRow label={t('contract.type')} value={vocabulary.contractType(contract.type)} />
        <MoneyRow label={t('contract.value')} value={contract.valueVnd}>
          {contract.valueVnd !== signed.valueVnd &&
            originally(signed.valueVnd === null ? null : format.money(signed.valueVnd))}
        </MoneyRow>
        <CardRow label={t('contract.startDate')} value={format.date(contract.startDate)} />
        <CardRow
          label={t('contract.endDate')}
          value={contract.endDate && format.date(contract.endDate)}
        >
          {contract.endDate !== signed.endDate &&
            originally(signed.endDate && format.date(signed.endDate))}
        </CardRow>
        <CardRow
          label={t('contract.deadline')}
          value={contract.deadline && format.date(contract.deadline)}
        />
        <CardRow
          label={t('contract.conditions')}
          value={conditions
            .filter((name) => contract[name])
            .map((name) => t(`contract.${name}`))
            .join('\n')}
        />
      </Card>
    </Section>
  );
}
