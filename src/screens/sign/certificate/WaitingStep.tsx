import type { SigningRequest } from '@giaplai/core/certificates/endpoints';
import { handOffQrText, type SigningStage } from '@giaplai/core/certificates/hand-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { ActionError } from '@/components/ActionError';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Action, ActionState } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { brand, radius, space } from '@/theme';
import { CertificateFacts } from './CertificateFacts';
import { ShownCode } from './ShownCode';
import { TimeLeft } from './TimeLeft';

interface WaitingStepProps {
  request: SigningRequest;
  confirm: ActionState;
  dismiss: Action;
  onConfirm(): void;
}

export function WaitingStep({ request, confirm, dismiss, onConfirm }: WaitingStepProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { id, mode, provider, code, checkCode, certificate, secondsLeft } = request;
  const stage = request.stage as Extract<SigningStage, `awaiting_${string}`>;
  const step = mode === 'remote' ? 'awaitingProvider' : stage;
  return (
    <>
      <Column gap="xs" aria-live="polite">
        <Text variant="section" heading={3} centered>
          {t(`certificate.${step}`, { provider })}
        </Text>
        <Text variant="note" tone="secondary" centered>
          {t(`certificate.${step}Hint`)}
        </Text>
      </Column>
      {code ? (
        <ShownCode label={t('certificate.code')} code={`${code.slice(0, 5)}-${code.slice(5)}`}>
          <View
            accessible
            role="img"
            aria-label={t('certificate.qr')}
            style={{ padding: space.lg, borderRadius: radius.image, backgroundColor: brand.paper }}
          >
            <QRCode
              value={handOffQrText(code)}
              size={176}
              color={brand.ink}
              backgroundColor={brand.paper}
            />
          </View>
        </ShownCode>
      ) : (
        <ShownCode label={t('certificate.checkCode')} code={checkCode} />
      )}
      {certificate && (
        <Card>
          <Row>
            <CertificateFacts certificate={certificate} />
          </Row>
        </Card>
      )}
      <TimeLeft key={id + stage} seconds={secondsLeft} />
      {!online && <Banner tone="warning" message={t('common.offline')} />}
      <ActionError action={dismiss.error ? dismiss : confirm} />
      {stage === 'awaiting_act' && (
        <Button
          label={t('certificate.sign')}
          busy={confirm.busy}
          disabled={!online}
          onPress={onConfirm}
        />
      )}
      <Button
        variant="secondary"
        label={t('certificate.stop')}
        busy={dismiss.busy}
        disabled={!online}
        onPress={dismiss.run}
      />
    </>
  );
}
