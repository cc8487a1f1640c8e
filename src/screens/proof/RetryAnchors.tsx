import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { Column } from '@/components/Stack';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { useContractChange } from '@/store/contracts';

/** One outage fails all that waited through it, so one tap retries them all. */
export function RetryAnchors({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const change = useContractChange();
  const failed = situation.state.anchors.filter(({ status }) => status === 'failed');
  const retry = useAction(async () => {
    for (const { id: anchorId, contractId } of failed)
      await change(({ api }) => api.call(commandEndpoints.retryAnchor, { contractId, anchorId }));
  });
  if (failed.length === 0 || obstacleTo.retryAnchor(situation)) return null;
  return (
    <Column>
      <ActionButton
        action={retry}
        variant="secondary"
        icon="refresh"
        label={t('proof.retry')}
        disabled={!online}
      />
    </Column>
  );
}
