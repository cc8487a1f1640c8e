import { hasBeen } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { ShareRow } from '@/screens/export/ShareRow';
import { ProofRow } from './ProofRow';

const worstFirst = ['failed', 'pending', 'confirmed'] as const;

export function EvidenceSection({ state }: { state: ContractState }): ReactNode {
  const { t } = useTranslation();
  const { contract, anchors } = state;
  const [anchor] = worstFirst.flatMap((worst) => anchors.filter(({ status }) => status === worst));
  const open = (screen: string) => () => router.push(`/contracts/${contract.id}/${screen}`);
  return (
    <Section title={t('contract.evidence')} icon="shield-checkmark-outline">
      <ListGroup>
        {!!contract.concludedAt && <ShareRow state={state} />}
        {anchor && <ProofRow anchor={anchor} />}
        {hasBeen(contract, 'disputed') && (
          <ListRow icon="library-outline" label={t('court.title')} onPress={open('court')} />
        )}
        <ListRow icon="list-outline" label={t('history.title')} onPress={open('history')} />
      </ListGroup>
    </Section>
  );
}
