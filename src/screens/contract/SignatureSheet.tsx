import { statementOf } from '@giaplai/core/contracts/lookups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/hooks/use-format';
import { CapacityRow } from './CapacityRow';
import { SignatureMark, type SignatureProps } from './SignatureMark';

export function SignatureSheet({
  state,
  signature,
  onClose,
}: SignatureProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { signer, method, signedAt, replacedAt } = signature;
  const statement = statementOf(state, signature);
  return (
    <Sheet visible title={t('signature.details')} onClose={onClose}>
      {replacedAt && <Banner tone="warning" message={t('signature.replaced')} />}
      <Card>
        <SignatureMark state={state} signature={signature} />
        <CapacityRow label={t('role.signer')} statement={statement} signer={signer} />
        <CardRow label={t('party.email')} value={signer.email} />
        <CardRow label={t('signature.signedAt')} value={format.evidenceTime(signedAt)} />
        <CardRow label={t('signature.method')} value={t(`signature.${method}`)} />
        <CardRow
          label={t('signature.identity')}
          value={signer.kycMethod && t(`kyc.${signer.kycMethod}`)}
        />
        <CardRow mono copyable label={t('signature.hash')} value={statement.bodySha256} />
      </Card>
    </Sheet>
  );
}
