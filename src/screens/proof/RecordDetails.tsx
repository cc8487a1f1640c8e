import { lookUpCode } from '@giaplai/core/anchors/look-up';
import type { AnchoredRecord } from '@giaplai/core/verification/evidence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Section } from '@/components/Section';
import { inGroups } from '@/lang/format';
import { FileHashRows } from './FileHashRows';

export function RecordDetails({
  record: { statement },
  anchor,
  network,
}: AnchoredRecord & { network?: string | null }): ReactNode {
  const { t } = useTranslation();
  const { inclusion } = anchor;
  return (
    <>
      <Section icon="document-text-outline" title={t('proof.record')}>
        <Card>
          <CardRow label={t('proof.recordHash')} value={anchor.subjectHash} mono copyable />
          <CardRow label={t('proof.previousHash')} value={anchor.previousHash} mono copyable />
          <FileHashRows hashes={statement} />
          {statement.subject === 'version' && (
            <CardRow
              label={t('proof.lookUpCode')}
              value={inGroups(lookUpCode(statement))}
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
