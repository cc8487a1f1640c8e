import type { ChainAnchor } from '@giaplai/core/contracts/records/anchor';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Verification } from '@giaplai/core/verification/verify';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormat } from '@/hooks/use-format';
import { anchorLooks, verdictLooks } from './looks';
import { useRecordName } from './use-record-name';

interface RecordChainProps {
  state: ContractState;
  shown: ChainAnchor;
  verification: Verification | null;
  onChoose(anchor: ChainAnchor): void;
}

export function RecordChain({ state, shown, verification, onChoose }: RecordChainProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const recordName = useRecordName(state);
  return (
    <Section icon="link-outline" title={t('proof.records')}>
      <ListGroup footer={t('proof.recordsHint')}>
        {state.anchors.map((anchor, index) => {
          const verdict = verification?.records[index]?.verdict;
          const badge = verdict
            ? { ...verdictLooks[verdict], label: t(`proof.${verdict}`) }
            : { ...anchorLooks[anchor.status], label: t(`anchorStatus.${anchor.status}`) };
          const when = format.dateTime(anchor.createdAt);
          return (
            <ListRow
              key={anchor.id}
              icon={anchor === shown ? 'radio-button-on' : 'radio-button-off'}
              label={`${index + 1}. ${recordName(anchor)}`}
              detail={anchor === shown ? `${when} · ${t('proof.shown')}` : when}
              value={<StatusBadge {...badge} />}
              onPress={() => onChoose(anchor)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
