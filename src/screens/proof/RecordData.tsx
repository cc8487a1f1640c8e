import type { AnchoredRecord } from '@giaplai/core/verification/evidence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Section } from '@/components/Section';
import { useFormat } from '@/hooks/use-format';
import { SignatureCard } from './SignatureCard';
import { useRecordName } from './use-record-name';

export function RecordData({
  record: { statement, signatures },
  anchor,
}: AnchoredRecord): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const recordName = useRecordName();
  return (
    <>
      <Card>
        <CardRow label={t('proof.record')} value={recordName(statement)} />
        <CardRow label={t('proof.txId')} value={anchor.txId} mono copyable />
        <CardRow
          label={t('proof.blockTime')}
          value={anchor.blockTime && format.evidenceTime(anchor.blockTime)}
        />
        <CardRow label={t('proof.documentHash')} value={statement.bodySha256} mono copyable />
        {statement.subject === 'version' ? (
          <CardRow label={t('proof.startDate')} value={format.date(statement.terms.startDate)} />
        ) : (
          <CardRow label={t('proof.effectiveDate')} value={format.date(statement.effectiveDate)} />
        )}
      </Card>
      <Section icon="create-outline" title={t('proof.signatures')}>
        {signatures.map((signature, index) => (
          <SignatureCard key={index} statement={statement} signature={signature} />
        ))}
      </Section>
    </>
  );
}
