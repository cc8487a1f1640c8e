import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import type { Contract } from '@giaplai/core/contracts/records/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useDevice } from '@/contexts/SessionContext';
import { useDraftDeletion } from './use-draft-deletion';

/** A draft sealed under keys that the account has since replaced. Nobody else holds its key. */
export function LostDraft({ contract: { id, title } }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const deleting = useDraftDeletion(id, () =>
    api.call(contractEndpoints.deleteDraft, { contractId: id }),
  );
  return (
    <Screen title={t('status.draft')} subtitle={title}>
      <ActionError action={deleting} />
      <EmptyState
        icon="key-outline"
        title={t('compose.lostTitle')}
        message={t('compose.lostMessage')}
        action={{
          label: t('compose.deleteDraft'),
          variant: 'destructive',
          busy: deleting.busy,
          onPress: () => deleting.run(),
        }}
      />
    </Screen>
  );
}
