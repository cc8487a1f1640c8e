import type { Contract } from '@giaplai/core/contracts/records/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from '@/components/Screen';

export function SignFrame({
  contract,
  ...screen
}: Partial<ScreenProps> & { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header="close"
      title={t('sign.title')}
      subtitle={contract.title}
      backTo={`/contracts/${contract.id}`}
      {...screen}
    />
  );
}
