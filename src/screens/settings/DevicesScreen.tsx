import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/ErrorState';
import { ListGroup } from '@/components/ListGroup';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useSignedInDevicesQuery } from '@/store/account';
import { DeviceRow } from './DeviceRow';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useSignedInDevicesQuery(undefined);
  const rows = (current: boolean): ReactNode[] =>
    (data ?? [])
      .filter(({ isCurrent }) => isCurrent === current)
      .map((session) => <DeviceRow key={session.id} session={session} onEnded={refetch} />);
  const others = rows(false);
  return (
    <Screen
      title={t('settings.devices')}
      backTo="/settings"
      width="narrow"
      grouped
      onRefresh={refetch}
    >
      {!data && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
      {data && (
        <ListGroup
          title={t('settings.thisDevice')}
          footer={others.length ? undefined : t('settings.noOtherDevices')}
        >
          {rows(true)}
        </ListGroup>
      )}
      {others.length > 0 && (
        <ListGroup title={t('settings.otherDevices')} footer={t('settings.devicesAdvice')}>
          {others}
        </ListGroup>
      )}
    </Screen>
  );
}
