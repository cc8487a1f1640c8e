import { statementOf } from '@giaplai/core/contracts/lookups';
import type { Subject } from '@giaplai/core/contracts/records/contract';
import type { ContractState } from '@giaplai/core/contracts/state';
import { useTranslation } from 'react-i18next';
import { useVocabulary } from '@/hooks/use-vocabulary';

export function useRecordName(state: ContractState): (subject: Subject) => string {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  return (subject) => {
    const statement = statementOf(state, subject);
    return statement.subject === 'version'
      ? t('proof.contractRecord', { number: statement.versionNumber })
      : vocabulary.eventType(statement.terms.type);
  };
}
