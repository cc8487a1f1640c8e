import type { ContractState } from '@giaplai/core/contracts/state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { ShareContract } from './ShareContract';

export function ShareRow({ state }: { state: ContractState }): ReactNode {
  const { t } = useTranslation();
  return (
    <ShareContract state={state}>
      {(open) => (
        <ListRow
          icon="download-outline"
          label={t('exporting.share')}
          detail={t('exporting.shareHint')}
          onPress={open}
        />
      )}
    </ShareContract>
  );
}
