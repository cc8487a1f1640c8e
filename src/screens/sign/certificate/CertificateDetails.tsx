import type {
  CertificateDetails as Details,
  Signature,
} from '@giaplai/core/contracts/records/signature';
import type { Statement } from '@giaplai/core/contracts/statements';
import { wordFinding } from '@giaplai/core/verification/findings';
import { judge } from '@giaplai/core/verification/verify';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { CardRow } from '@/components/CardRow';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useFormat } from '@/hooks/use-format';
import { useSignatureCheckQuery } from '@/store/certificates';

const looks = {
  checking: { tone: 'neutral', icon: 'hourglass-outline' },
  valid: { tone: 'success', icon: 'shield-checkmark' },
  differs: { tone: 'error', icon: 'close-circle' },
  unchecked: { tone: 'warning', icon: 'help-circle' },
} as const;

const schemeNames = { 'rsa-pkcs1': 'RSA PKCS #1 v1.5', 'rsa-pss': 'RSA-PSS', ecdsa: 'ECDSA' };

/** What this device finds when it checks the stored evidence. */
export function CertificateVerdict(signed: {
  statement: Statement;
  signature: Signature;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const format = useFormat();
  const { currentData: found, error, isFetching, refetch } = useSignatureCheckQuery(signed);
  if (!found && error && !isFetching) {
    const action = { label: t('common.retry'), onPress: refetch };
    return (
      <Banner
        tone="warning"
        title={t('certificate.unchecked')}
        message={format.error(error)}
        action={action}
      />
    );
  }
  const verdict = found ? judge([...found.integrity, ...found.validity]).verdict : 'checking';
  const { tone, icon } = looks[verdict];
  return (
    <>
      <Row aria-live="polite">
        <Icon name={icon} size={32} tone={tone} />
        <Text variant="title" tone={tone} heading={3} style={{ flex: 1 }}>
          {t(`certificate.${verdict}`)}
        </Text>
      </Row>
      {found &&
        (['integrity', 'validity'] as const).map((aspect) => (
          <CardRow
            key={aspect}
            label={t(`certificate.${aspect}`)}
            value={
              found[aspect].map((finding) => wordFinding(finding, language)).join(' ') ||
              t(`certificate.${aspect}Holds`)
            }
          />
        ))}
    </>
  );
}

export function CertificateRows({ certificate }: { certificate: Details }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { subject, organisation, taxCode, issuer, notBefore, notAfter, timestampedAt } =
    certificate;
  const manager = taxCode
    ? [organisation, t('certificate.taxCode', { code: taxCode })].filter(Boolean).join('\n')
    : organisation;
  return (
    <>
      <CardRow
        label={t('certificate.timestamp')}
        value={timestampedAt ? format.evidenceTime(timestampedAt) : t('certificate.noTimestamp')}
      />
      <CardRow label={t('certificate.holder')} value={subject} />
      <CardRow
        label={t('certificate.organisation')}
        value={manager ?? t('certificate.noOrganisation')}
      />
      <CardRow label={t('certificate.issuer')} value={issuer} />
      <CardRow
        label={t('certificate.period')}
        value={`${format.date(notBefore)} – ${format.date(notAfter)}`}
      />
      <CardRow mono label={t('certificate.serial')} value={certificate.serial} />
      <CardRow
        label={t('certificate.signedThrough')}
        value={`${certificate.provider} · ${schemeNames[certificate.scheme]}`}
      />
    </>
  );
}
