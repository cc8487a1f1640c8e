import { signElectronically } from '@giaplai/client/signing/electronic';
import { prepareSignable } from '@giaplai/client/signing/signable';
import { isRefusal, parseOrRefuse, refuseUnless } from '@giaplai/core/errors/refusal';
import { drawingSchema } from '@giaplai/core/signing/drawing';
import { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/Field';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useDevice } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { haptics } from '@/platform/haptics';
import { useContractChange } from '@/store/contracts';
import type { MethodProps } from '../method';
import { CodeSheet } from './CodeSheet';
import { SignaturePad } from './SignaturePad';
import { drawingOf, looksLikeSignature, type Stroke } from './strokes';

export function ElectronicMethod({
  state,
  target,
  consent,
  onScrollHeld,
  onLocked,
}: MethodProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const online = useOnline();
  const change = useContractChange();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [sentTo, setSentTo] = useState<string | null>(null);

  const noteLock = (error: unknown): never => {
    if (isRefusal(error, 'signing_locked')) onLocked(Number(error.details.secondsLeft));
    throw error;
  };
  const sendCode = async (): Promise<void> => {
    const { statement } = await prepareSignable(device, state, target);
    const sent = await device.api
      .call(signingEndpoints.sendCode, { contractId: statement.contractId, statement })
      .catch(noteLock);
    setSentTo(sent.sentTo);
  };
  const start = useAction(async () => {
    const hasConsented = consent.demand();
    refuseUnless(looksLikeSignature(strokes), 'drawing_required');
    parseOrRefuse(drawingSchema, drawingOf(strokes));
    if (hasConsented) await sendCode();
  });
  const sign = async (code: string): Promise<void> => {
    await change(() =>
      signElectronically(device, state, target, { drawing: drawingOf(strokes), code }),
    ).catch(noteLock);
    haptics.success();
  };

  const lacksDrawing = start.error?.code === 'drawing_required';
  const padError = lacksDrawing && !looksLikeSignature(strokes) ? format.error(start.error) : null;
  return (
    <Section
      title={t('electronic.title')}
      icon="pencil-outline"
      action={
        <Button
          compact
          variant="plain"
          label={t('electronic.redraw')}
          disabled={strokes.length === 0}
          onPress={() => setStrokes([])}
        />
      }
    >
      <SignaturePad
        strokes={strokes}
        error={padError}
        onChange={setStrokes}
        onDrawing={onScrollHeld}
      />
      <FieldMessage error={padError} />
      <Text variant="note" tone="secondary">
        {t('electronic.nature')}
      </Text>
      {consent.box}
      {!lacksDrawing && <ActionError action={start} />}
      <Button
        label={t('electronic.start')}
        busy={start.busy}
        disabled={!online}
        onPress={start.run}
      />
      {sentTo && (
        <CodeSheet
          sentTo={sentTo}
          onConfirm={sign}
          onResend={sendCode}
          onClose={() => setSentTo(null)}
        />
      )}
    </Section>
  );
}
