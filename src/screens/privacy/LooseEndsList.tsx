import type { LooseEnds } from '@giaplai/core/privacy/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/use-format';

export function LooseEndsList({ contracts, contractCount, organisations }: LooseEnds): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Banner
        tone="warning"
        message={format.error(contractCount > 0 ? 'contracts_still_open' : 'last_administrator')}
      />
      {contractCount > 0 && (
        <ListGroup title={t('privacy.openContracts', { number: format.number(contractCount) })}>
          {contracts.map(({ id, title }) => (
            <ListRow key={id} label={title} onPress={() => router.push(`/contracts/${id}`)} />
          ))}
        </ListGroup>
      )}
      {organisations.length > 0 && (
        <ListGroup title={t('privacy.soleAdministrator')}>
          {organisations.map(({ id, name }) => (
            <ListRow key={id} label={name} onPress={() => router.push(`/organisations/${id}`)} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
