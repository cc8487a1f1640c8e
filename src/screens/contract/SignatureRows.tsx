import { statementOf } from '@giaplai/core/contracts/lookups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '@/components/CardRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { CertificateRows, CertificateVerdict } from '@/screens/sign/certificate/CertificateDetails';
import { CapacityRow } from './CapacityRow';
import { SignatureMark, type SignatureProps } from './SignatureMark';

export function SignatureRows({ state, signature }: SignatureProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { signer, method, signedAt, certificate } = signature;
  const statement = statementOf(state, signature);
  return (
    <>
      {certificate ? (
        <CertificateVerdict statement={statement} signature={signature} />
      ) : (
        <SignatureMark state={state} signature={signature} />
      )}
      <CapacityRow label={t('role.signer')} statement={statement} signer={signer} />
      <CardRow label={t('signature.signedAt')} value={format.evidenceTime(signedAt)} />
      {certificate && <CertificateRows certificate={certificate} />}
      <CardRow label={t('signature.method')}>
        <Text>{t(`signature.${method}`)}</Text>
      </CardRow>
      <CardRow label={t('party.email')} value={signer.email} />
      <CardRow
        label={t('signature.identity')}
        value={signer.kycMethod && t(`kyc.${signer.kycMethod}`)}
      />
      <CardRow mono copyable label={t('signature.hash')} value={statement.bodySha256} />
    </>
  );
}
