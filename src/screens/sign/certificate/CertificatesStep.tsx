import { certificateEndpoints, type RemoteCertificate } from '@giaplai/core/certificates/endpoints';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormText } from '@/components/FormFields';
import { Row } from '@/components/Stack';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { useSubmit } from '@/hooks/use-submit';
import { CertificateChoices, isUsable } from './CertificateChoices';
import { ProviderError } from './ProviderError';

const secretsSchema = certificateEndpoints.signRemotely.input.pick({ pin: true, otp: true });

interface CertificatesStepProps {
  provider: string;
  certificates: RemoteCertificate[];
  onSign(certificate: RemoteCertificate, secrets: { pin?: string; otp?: string }): Promise<void>;
  onBack(): void;
}

export function CertificatesStep({
  provider,
  certificates,
  onSign,
  onBack,
}: CertificatesStepProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const toast = useToast();
  const [chosen, choose] = useState(certificates.find(isUsable));
  const secrets = chosen?.secrets ?? [];
  const form = useForm({
    resolver: zodResolver(secretsSchema),
    values: Object.fromEntries(secrets.map((name) => [name, ''])),
  });
  const sign = useSubmit(form, async (typed) => {
    // A refused PIN must not go out again on a second tap: the key allows few tries.
    if (chosen) await onSign(chosen, typed).finally(() => form.reset());
  });
  const sendOtp = useAction(async ({ keyHandle }: RemoteCertificate) => {
    await api.call(certificateEndpoints.sendOtp, { keyHandle });
    toast.show(t('certificate.otpSent'));
  });
  return (
    <>
      {!chosen && (
        <Banner
          tone="warning"
          title={t(certificates.length > 0 ? 'certificate.noneUsable' : 'certificate.none')}
          message={t('certificate.noneHint', { provider })}
        />
      )}
      {certificates.length > 0 && (
        <CertificateChoices certificates={certificates} chosen={chosen} onChoose={choose} />
      )}
      {secrets.map((name) => (
        <FormText
          key={name}
          control={form.control}
          name={name}
          kind={name === 'pin' ? 'password' : 'number'}
          autoComplete="one-time-code"
          label={t(`certificate.${name}`)}
          hint={name === 'pin' ? t('certificate.secretHint') : undefined}
        />
      ))}
      {chosen?.secrets.includes('otp') && (
        <Button
          compact
          variant="plain"
          label={t('certificate.sendOtp')}
          busy={sendOtp.busy}
          onPress={() => sendOtp.run(chosen)}
        />
      )}
      <ProviderError provider={provider} action={sign.error ? sign : sendOtp} />
      <Row align="stretch">
        <Button
          grow={!chosen}
          variant="secondary"
          label={t('common.back')}
          disabled={sign.busy}
          onPress={onBack}
        />
        {chosen && (
          <Button grow label={t('certificate.sign')} busy={sign.busy} onPress={sign.run} />
        )}
      </Row>
    </>
  );
}
