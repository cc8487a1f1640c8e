import { lookUpCode } from '@giaplai/core/anchors/look-up';
import { statementOf } from '@giaplai/core/contracts/lookups';
import type { ChainAnchor } from '@giaplai/core/contracts/records/anchor';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Section } from '@/components/Section';
import { inGroups } from '@/lang/format';
import { useNetworkName } from '@/store/anchors';
import { FileHashRows } from './FileHashRows';

export function RecordDetails({
  state,
  anchor,
}: {
  state: ContractState;
  anchor: ChainAnchor;
}): ReactNode {
  const { t } = useTranslation();
  const { inclusion } = anchor;
  const network = useNetworkName(inclusion?.chainId);
  return (
    <>
      <Section icon="document-text-outline" title={t('proof.record')}>
        <Card>
          <CardRow label={t('proof.recordHash')} value={anchor.subjectHash} mono copyable />
          <CardRow label={t('proof.previousHash')} value={anchor.previousHash} mono copyable />
          <FileHashRows hashes={statementOf(state, anchor)} />
          {!anchor.eventId && (
            <CardRow
              label={t('proof.lookUpCode')}
              value={inGroups(lookUpCode(anchor))}
              mono
              copyable
            />
          )}
        </Card>
      </Section>
      {inclusion && (
        <Section icon="cube-outline" title={t('proof.chain')}>
          <Card>
            <CardRow label={t('proof.network')} value={network} />
            <CardRow label={t('proof.chainId')} value={String(inclusion.chainId)} />
            <CardRow label={t('proof.sender')} value={inclusion.sender} mono copyable />
            <CardRow label={t('proof.blockNumber')} value={String(inclusion.blockNumber)} />
            <CardRow label={t('proof.blockHash')} value={inclusion.blockHash} mono copyable />
            <CardRow label={t('proof.root')} value={inclusion.root} mono copyable />
            <CardRow
              label={t('proof.leaf')}
              value={t('proof.leafOf', {
                place: inclusion.leafIndex + 1,
                size: inclusion.treeSize,
              })}
            />
            <CardRow label={t('proof.path')} value={inclusion.path.join('\n\n')} mono copyable />
          </Card>
        </Section>
      )}
    </>
  );
}
