import { byId, currentVersion, signersOf, standsAt } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { NewerVersion } from './NewerVersion';
import { VersionPicker } from './VersionPicker';
import { versionsApprovedBy } from './versions';

export interface VersionChoice {
  situation: Situation;
  versionId: string;
  onVersion(versionId: string): void;
}

/** Which version is on screen, how it stands, and what has happened since the user last looked. */
export function VersionBar({ situation, versionId, onVersion }: VersionChoice): ReactNode {
  const { t } = useTranslation();
  const { state } = situation;
  const [shown, latest] = [byId(state.versions, versionId), currentVersion(state)];
  const signers = signersOf(state);
  const approvals = signers.filter(({ approvedVersionId }) => approvedVersionId).length;
  const isOpen = shown === latest && standsAt(state.contract, 'negotiating');
  const lastApproved = versionsApprovedBy(situation).at(-1);
  const compare = (): void =>
    router.push({
      pathname: '/contracts/[id]/compare',
      params: { id: shown.contractId, to: shown.number },
    });
  return (
    <Column gap="xs">
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <VersionPicker
          situation={situation}
          label={t('negotiation.versions')}
          value={versionId}
          onChange={onVersion}
        />
        {isOpen && (
          <StatusBadge
            tone={approvals ? 'primary' : 'neutral'}
            icon="checkmark-done"
            label={t('negotiation.approvals', { approvals, signers: signers.length })}
          />
        )}
        {shown.number > 1 && (
          <Button label={t('negotiation.compare')} variant="plain" compact onPress={compare} />
        )}
      </Row>
      <NewerVersion situation={situation} versionId={versionId} onVersion={onVersion} />
      {isOpen && lastApproved && lastApproved !== latest && (
        <Banner
          tone="primary"
          message={t('negotiation.approvalCleared', { number: lastApproved.number })}
        />
      )}
    </Column>
  );
}
