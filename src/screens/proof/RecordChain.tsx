import type { AnchoredRecord } from '@giaplai/core/verification/evidence';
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
  records: AnchoredRecord[];
  shown: number;
  verification: Verification | null;
  onChoose(place: number): void;
}

export function RecordChain({
  records,
  shown,
  verification,
  onChoose,
}: RecordChainProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const recordName = useRecordName();
  return (
    <Section icon="link-outline" title={t('proof.records')}>
      <ListGroup footer={t('proof.recordsHint')}>
        {records.map(({ record, anchor }, index) => {
          const verdict = verification?.records[index]?.verdict;
          const badge = verdict
            ? { ...verdictLooks[verdict], label: t(`proof.${verdict}`) }
            : { ...anchorLooks[anchor.status], label: t(`anchorStatus.${anchor.status}`) };
          const signedAt = record.signatures.at(-1)?.signedAt;
          const notes = [
            signedAt && format.dateTime(signedAt),
            index === shown && t('proof.shown'),
          ];
          return (
            <ListRow
              key={index}
              icon={index === shown ? 'radio-button-on' : 'radio-button-off'}
              label={`${index + 1}. ${recordName(record.statement)}`}
              detail={notes.filter(Boolean).join(' · ')}
              value={<StatusBadge {...badge} />}
              onPress={() => onChoose(index)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
