import { personOf, standsAt } from '@giaplai/core/contracts/lookups';
import { accessOf } from '@giaplai/core/contracts/readers';
import type { Contract, Party } from '@giaplai/core/contracts/records/contract';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { KycBadge } from '@/screens/identity/KycBadge';
import type { Look } from './standing';

type Progress = 'signed' | 'approved' | 'toApprove' | 'toSign';
type Hindrance = 'noAccount' | 'waiting' | 'key_changed' | 'must_verify';

const looks: Record<Progress | Hindrance, Look> = {
  signed: { tone: 'success', icon: 'checkmark-circle' },
  approved: { tone: 'primary', icon: 'checkmark-done' },
  toApprove: { tone: 'neutral', icon: 'ellipse-outline' },
  toSign: { tone: 'neutral', icon: 'ellipse-outline' },
  noAccount: { tone: 'neutral', icon: 'mail' },
  waiting: { tone: 'warning', icon: 'hourglass' },
  key_changed: { tone: 'warning', icon: 'key' },
  must_verify: { tone: 'warning', icon: 'lock-closed' },
};

function progressOf(contract: Contract, party: Party): Progress | null {
  if (party.role !== 'signer') return null;
  if (party.signedAt) return 'signed';
  if (standsAt(contract, 'agreed', 'signing')) return 'toSign';
  if (!standsAt(contract, 'negotiating')) return null;
  return party.approvedVersionId ? 'approved' : 'toApprove';
}

export function PartyBadges({ state, party }: { state: ContractState; party: Party }): ReactNode {
  const { t } = useTranslation();
  const access = accessOf(state, party.userId);
  const person = personOf(state, party.userId);
  const stage = access === 'ready' ? progressOf(state.contract, party) : access;
  if (party.leftAt)
    return <StatusBadge tone="warning" icon="person-remove" label={t('organisation.left')} />;
  return (
    <Row wrap gap="xs">
      {stage && <StatusBadge {...looks[stage]} label={t(`party.${stage}`)} />}
      {person?.role === 'integration' ? (
        <StatusBadge tone="neutral" icon="code-slash" label={t('organisation.integration')} />
      ) : person ? (
        <KycBadge status={person.kycStatus} />
      ) : (
        <StatusBadge {...looks.noAccount} label={t('party.noAccount')} />
      )}
      {party.requireCertificate && !party.signedAt && (
        <StatusBadge tone="neutral" icon="ribbon" label={t('capacity.requireCertificate')} />
      )}
    </Row>
  );
}
