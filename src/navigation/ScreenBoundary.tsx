import { reloadAppAsync } from 'expo';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Boundary } from '@/components/Boundary';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { useOnline } from '@/hooks/use-online';

/** The router's own boundary does not see a screen whose code could not be fetched. */
export function ScreenBoundary({ children }: PropsWithChildren): ReactNode {
  return <Boundary fallback={() => <FailedScreen />}>{children}</Boundary>;
}

function FailedScreen(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Screen title={t('common.appName')}>
      <ErrorState error={online ? 'server_error' : 'unreachable'} onRetry={reloadAppAsync} />
    </Screen>
  );
}
