import type { CertificateStatus, CertificateSummary } from '@giaplai/core/certificates/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import type { Tone } from '@/theme';

const tones: Record<CertificateStatus, Tone> = {
  valid: 'success',
  not_yet_valid: 'warning',
  expired: 'error',
  suspended: 'warning',
  revoked: 'error',
  untrusted: 'error',
  unknown: 'warning',
};

export function CertificateFacts({
  certificate,
}: {
  certificate: CertificateSummary & { providerMessage?: string | null };
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { subject, issuer, taxCode, notBefore, notAfter, status, providerMessage } = certificate;
  const facts = [
    taxCode && t('certificate.taxCode', { code: taxCode }),
    issuer,
    `${format.date(notBefore)} – ${format.date(notAfter)}`,
  ];
  return (
    <Column grow gap="xs">
      <Text variant="value">{subject}</Text>
      <Text variant="note" tone="secondary">
        {facts.filter(Boolean).join('\n')}
      </Text>
      {status === 'valid' && providerMessage ? (
        <StatusBadge tone="error" label={t('certificate.unusable')} />
      ) : (
        <StatusBadge tone={tones[status]} label={t(`certificateStatus.${status}`)} />
      )}
      {!!providerMessage && (
        <Text variant="note">{t('certificate.providerSays', { message: providerMessage })}</Text>
      )}
    </Column>
  );
}
