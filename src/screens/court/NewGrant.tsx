import type { ContractState } from '@giaplai/core/contracts/state';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { Section } from '@/components/Section';
import { OpeningError } from '@/screens/contract/OpeningError';
import { useCourtsQuery } from '@/store/courts';
import { GrantForm } from './GrantForm';

export function NewGrant({ state: { contract, grants } }: { state: ContractState }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(grants.length === 0);
  const courts = useCourtsQuery(contract.id, { skip: !isOpen });
  if (!isOpen)
    return (
      <Button
        variant="secondary"
        icon="add"
        label={t('court.newGrant')}
        onPress={() => setOpen(true)}
      />
    );
  if (!courts.data) return courts.isError ? <OpeningError query={courts} /> : <LoadingState />;
  return (
    <Section title={t('court.newGrant')} icon="add-circle-outline">
      {courts.data.length > 0 ? (
        <GrantForm contractId={contract.id} courts={courts.data} onGranted={() => setOpen(false)} />
      ) : (
        <Banner message={t('court.noCourts')} />
      )}
    </Section>
  );
}
