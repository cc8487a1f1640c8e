import type { AnchoredRecord } from '@giaplai/core/verification/evidence';
import type { Verification } from '@giaplai/core/verification/verify';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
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
  const liesElsewhere =
    verification?.verdict === 'differs' &&
    verification.records.every(({ verdict }) => verdict === 'valid');
  return (
    <Section icon="link-outline" title={t('proof.records')}>
      <View role="radiogroup" aria-label={t('proof.records')}>
        <ListGroup footer={t(liesElsewhere ? 'proof.faultElsewhere' : 'proof.recordsHint')}>
          {records.map(({ record, anchor }, index) => {
            const verdict = verification?.records[index]?.verdict;
            const badge = verdict
              ? { ...verdictLooks[verdict], label: t(`proof.${verdict}`) }
              : { ...anchorLooks[anchor.status], label: t(`anchorStatus.${anchor.status}`) };
            const signedAt = record.signatures.at(-1)?.signedAt;
            return (
              <RadioRow key={index} chosen={index === shown} onPress={() => onChoose(index)}>
                <Row grow wrap justify="space-between">
                  <Column gap="xxs" style={{ maxWidth: '100%' }}>
                    <Text
                      variant={index === shown ? 'value' : 'body'}
                    >{`${index + 1}. ${recordName(record.statement)}`}</Text>
                    {!!signedAt && (
                      <Text variant="note" tone="secondary">
                        {format.dateTime(signedAt)}
                      </Text>
                    )}
                  </Column>
                  <StatusBadge {...badge} />
                </Row>
              </RadioRow>
            );
          })}
        </ListGroup>
      </View>
    </Section>
  );
}
