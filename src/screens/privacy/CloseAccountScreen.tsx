import { isAdministrator } from '@giaplai/core/organisations/organisation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useSession } from '@/contexts/SessionContext';
import { useOwnOrganisations } from '@/store/organisations';
import { useLooseEnds } from '@/store/privacy';
import { Pending } from '../organisation/Pending';
import { CloseSheet } from './CloseSheet';
import { LooseEndsList } from './LooseEndsList';

export function CloseAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const looseEnds = useLooseEnds();
  const { user } = useSession();
  const administers = useOwnOrganisations()?.some((each) => isAdministrator(each, user.id));
  const [isClosing, setClosing] = useState(false);
  const { data } = looseEnds;
  const isFree = data?.contractCount === 0 && data.organisations.length === 0;
  return (
    <Screen
      title={t('privacy.close')}
      backTo="/settings"
      width="narrow"
      grouped
      onRefresh={looseEnds.refetch}
      footer={
        isFree && (
          <Button
            variant="destructive"
            label={t('privacy.close')}
            onPress={() => setClosing(true)}
          />
        )
      }
    >
      <Pending answer={looseEnds} />
      {data && (
        <>
          {isFree ? (
            <Banner
              tone="warning"
              title={t('privacy.exportFirst')}
              message={t('privacy.closeEffect')}
            />
          ) : (
            <LooseEndsList {...data} />
          )}
          <ListGroup
            title={t('privacy.deleted')}
            footer={administers ? t('organisation.ownKeysStop') : undefined}
          >
            <ListRow icon="key-outline" label={t('privacy.signIn')} />
            <ListRow icon="id-card-outline" label={t('privacy.captures')} />
            <ListRow icon="create-outline" label={t('privacy.drafts')} />
          </ListGroup>
          <ListGroup title={t('privacy.kept')} footer={t('privacy.grounds')}>
            <ListRow
              icon="documents-outline"
              label={t('privacy.keptContracts')}
              detail={t('privacy.keptContractsWhy')}
            />
            <ListRow
              icon="shield-checkmark-outline"
              label={t('privacy.keptChecks')}
              detail={t('privacy.keptChecksWhy')}
            />
          </ListGroup>
        </>
      )}
      {isClosing && <CloseSheet onClose={() => setClosing(false)} />}
    </Screen>
  );
}
