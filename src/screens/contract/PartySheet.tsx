import { nameOf, personOf } from '@giaplai/core/contracts/lookups';
import type { Party } from '@giaplai/core/contracts/records/contract';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Authority } from '@giaplai/core/contracts/terms';
import { fingerprintOf } from '@giaplai/core/crypto/public-keys';
import { isTaxCodeConfirmed } from '@giaplai/core/organisations/seats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { inGroups } from '@/lang/format';
import { TaxCodeBadge } from '@/screens/organisation/TaxCodeBadge';
import { PartyBadges } from './PartyBadges';

function AuthorityRow({ authority }: { authority: Authority }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <CardRow label={t('party.authority')} value={t(`role.${authority.basis}`)}>
      {authority.basis === 'power_of_attorney' && (
        <Text variant="note" tone="secondary">
          {t('party.power', {
            reference: authority.reference,
            date: format.date(authority.issuedOn),
          })}
          {authority.expiresOn &&
            `\n${t('party.powerEnds', { date: format.date(authority.expiresOn) })}`}
        </Text>
      )}
    </CardRow>
  );
}

interface PartySheetProps {
  state: ContractState;
  party: Party;
  onClose(): void;
}

export function PartySheet({ state, party, onClose }: PartySheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const person = personOf(state, party.userId);
  const name = nameOf(state, party);
  const roles = [t('role.side', { side: party.side }), t(`role.${party.role}`)];
  if (party.userId === state.contract.ownerId) roles.push(t('role.owner'));
  return (
    <Sheet visible title={name} onClose={onClose}>
      <PartyBadges state={state} party={party} />
      <Card>
        <CardRow label={t('party.role')} value={roles.join(' · ')} />
        <CardRow label={t('party.email')} value={party.inviteEmail} copyable />
        <CardRow label={t('party.namedAs')} value={party.name === name ? null : party.name} />
        <CardRow label={t('party.organisation')} value={party.organisation} />
        {!!party.taxCode && (
          <CardRow label={t('party.taxCode')} value={party.taxCode} copyable>
            <TaxCodeBadge isConfirmed={isTaxCodeConfirmed(state, party)} />
          </CardRow>
        )}
        <CardRow label={t('party.jobTitle')} value={party.jobTitle} />
        {party.authority && <AuthorityRow authority={party.authority} />}
      </Card>
      {person && (
        <Card>
          {person.kycStatus === 'verified' && person.kycMethod && person.kycVerifiedAt && (
            <CardRow
              label={t('party.identity')}
              value={t('party.checked', {
                method: t(`kyc.${person.kycMethod}`),
                date: format.date(person.kycVerifiedAt),
              })}
            >
              <Text variant="note" tone="secondary">
                {t('party.checkedLimit')}
              </Text>
            </CardRow>
          )}
          <CardRow mono label={t('party.fingerprint')} value={inGroups(fingerprintOf(person))} />
        </Card>
      )}
    </Sheet>
  );
}
