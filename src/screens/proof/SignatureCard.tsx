import type { Statement } from '@giaplai/core/contracts/statements';
import type { RecordedSignature } from '@giaplai/core/verification/evidence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { useVocabulary } from '@/hooks/use-vocabulary';

interface SignatureCardProps {
  statement: Statement;
  signature: RecordedSignature;
}

export function SignatureCard({ statement, signature }: SignatureCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const vocabulary = useVocabulary();
  const { signer, signedAt, certificate } = signature;
  const capacity = statement.signers.find(({ email }) => email === signer.email);
  const standing = capacity
    ? [vocabulary.side(capacity.side), capacity.organisation]
    : [signer.email];
  return (
    <Card>
      <CardRow label={standing.filter(Boolean).join(' · ')} value={signer.fullName}>
        <Text variant="note" selectable>
          {format.evidenceTime(signedAt)}
        </Text>
        <Text variant="note" tone="secondary">
          {certificate
            ? t('proof.certificate', { issuer: certificate.issuer })
            : t('proof.electronic')}
        </Text>
      </CardRow>
    </Card>
  );
}
