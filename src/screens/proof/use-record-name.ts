import { recordName } from '@giaplai/client/evidence/report/record-blocks';
import type { Statement } from '@giaplai/core/contracts/statements';
import { usePreferences } from '@/contexts/PreferencesContext';

export function useRecordName(): (statement: Statement) => string {
  const { language } = usePreferences();
  return (statement) => recordName(statement, language);
}
