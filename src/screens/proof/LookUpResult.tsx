import type { CheckedLookUp } from '@giaplai/client/verification/look-up';
import { wordFinding } from '@giaplai/core/verification/findings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { Verdict } from '@/components/Verdict';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useFormat } from '@/hooks/use-format';
import { FileHashRows } from './FileHashRows';
import { anchorLooks, verdictLooks } from './looks';

export function LookUpResult({ lookUp }: { lookUp: CheckedLookUp }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const format = useFormat();
  const { chain, network, anchors } = lookUp;
  const look = verdictLooks[chain.verdict];
  const remarks = new Set(chain.findings.map((finding) => wordFinding(finding, language)));
  return (
    <>
      <Column>
        {chain.verdict === 'valid' ? (
          <Verdict {...anchorLooks.confirmed} title={t('anchorStatus.confirmed')} />
        ) : (
          <Verdict {...look} title={t(`proof.all_${chain.verdict}`)} />
        )}
        <Text variant="note" tone="secondary" centered>
          {t('proof.lookUpHint')}
        </Text>
        {remarks.size > 0 && <Banner {...look} message={[...remarks].join('\n')} />}
      </Column>
      <Card>
        <CardRow label={t('proof.documentHash')} value={lookUp.bodySha256} mono copyable />
        <FileHashRows hashes={lookUp} />
        <CardRow label={t('proof.network')} value={network.name} />
      </Card>
      <Section icon="link-outline" title={t('proof.records')}>
        {anchors.map(({ subjectHash, status, txId, blockTime, inclusion }) => (
          <Card key={subjectHash}>
            <StatusBadge {...anchorLooks[status]} label={t(`anchorStatus.${status}`)} />
            <CardRow
              label={t(
                subjectHash === lookUp.subjectHash
                  ? 'proof.contractRecordHash'
                  : 'proof.eventRecordHash',
              )}
              value={subjectHash}
              mono
              copyable
            />
            <CardRow label={t('proof.txId')} value={txId} mono copyable />
            <CardRow label={t('proof.sender')} value={inclusion?.sender} mono copyable />
            <CardRow
              label={t('proof.blockTime')}
              value={blockTime && format.evidenceTime(blockTime)}
            />
          </Card>
        ))}
      </Section>
      <Button
        variant="secondary"
        icon="archive-outline"
        label={t('verify.openPackage')}
        onPress={() => router.navigate('/verify')}
      />
      <Text variant="note" tone="secondary">
        {t('proof.limits')}
      </Text>
    </>
  );
}
