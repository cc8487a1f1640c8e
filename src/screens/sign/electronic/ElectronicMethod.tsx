import { sendDrawing, type AwaitingCode } from '@giaplai/client/signing/electronic';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDevice } from '@/contexts/SessionContext';
import { useOnline } from '@/hooks/use-online';
import { haptics } from '@/platform/haptics';
import { useContractChange } from '@/store/contracts';
import type { MethodProps } from '../method';
import { CodeStep } from './CodeStep';
import { DrawStep } from './DrawStep';
import { drawingOf, type Stroke } from './strokes';

export function ElectronicMethod({
  state,
  target,
  demandConsent,
  onLocked,
}: MethodProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const online = useOnline();
  const change = useContractChange();
  const [isOpen, setOpen] = useState(false);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [awaiting, setAwaiting] = useState<(AwaitingCode & { sentTo: string }) | null>(null);

  const noteLock = (error: unknown): never => {
    if (isRefusal(error, 'signing_locked')) onLocked(Number(error.details.secondsLeft));
    throw error;
  };
  const sendCode = async (channel?: 'sms'): Promise<void> => {
    const { statement, confirm } = await sendDrawing(device, state, target, drawingOf(strokes));
    const { sentTo } = await device.api
      .call(signingEndpoints.sendCode, { contractId: statement.contractId, statement, channel })
      .catch(noteLock);
    setAwaiting({ statement, confirm, sentTo });
  };
  const sign = async ({ confirm }: AwaitingCode, code: string): Promise<void> => {
    await change(() => confirm(state, code)).catch(noteLock);
    haptics.success();
  };
  const redraw = (): void => {
    setStrokes([]);
    setAwaiting(null);
  };

  return (
    <>
      <Button
        icon="pencil"
        label={t('electronic.start')}
        disabled={!online}
        onPress={() => setOpen(demandConsent())}
      />
      <Sheet
        visible={isOpen}
        title={t(awaiting ? 'electronic.codeTitle' : 'electronic.title')}
        onClose={() => setOpen(false)}
        // The footer does not scroll, so a stroke can never move the page.
        footer={
          !awaiting && <DrawStep strokes={strokes} onChange={setStrokes} onDrawn={sendCode} />
        }
      >
        {awaiting ? (
          <CodeStep
            sentTo={awaiting.sentTo}
            onConfirm={(code) => sign(awaiting, code)}
            onResend={sendCode}
            onRedraw={redraw}
          />
        ) : (
          <Text variant="note" tone="secondary">
            {t('electronic.nature')}
          </Text>
        )}
      </Sheet>
    </>
  );
}
