import type { KycStanding } from '@giaplai/core/identity/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useKycStanding } from '@/store/identity';

export interface StandingProps {
  standing: KycStanding;
  refetch(): Promise<unknown>;
}

/** Shows a screen once it is known where the user's verification stands. */
export function WithStanding({
  screen: Loaded,
}: {
  screen(props: StandingProps): ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { standing, error, refetch } = useKycStanding();
  if (standing) return <Loaded standing={standing} refetch={refetch} />;
  return (
    <Screen title={t('identity.title')} header="close" width="narrow">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
