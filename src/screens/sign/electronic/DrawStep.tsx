import { parseOrRefuse, refuseUnless } from '@giaplai/core/errors/refusal';
import { drawingSchema } from '@giaplai/core/signing/drawing';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/Field';
import { Row } from '@/components/Stack';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { SignaturePad } from './SignaturePad';
import { drawingOf, looksLikeSignature, type Stroke } from './strokes';

interface DrawStepProps {
  strokes: Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
  onDrawn(): Promise<unknown>;
}

export function DrawStep({ strokes, onChange, onDrawn }: DrawStepProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const finish = useAction(async () => {
    refuseUnless(looksLikeSignature(strokes), 'drawing_required');
    parseOrRefuse(drawingSchema, drawingOf(strokes));
    await onDrawn();
  });
  const wasBlank = finish.error?.code === 'drawing_required';
  const padError = wasBlank && !looksLikeSignature(strokes) ? format.error(finish.error) : null;
  return (
    <>
      <SignaturePad strokes={strokes} error={padError} frozen={finish.busy} onChange={onChange} />
      <FieldMessage error={padError} hint={online ? null : t('common.offline')} />
      {!wasBlank && <ActionError action={finish} />}
      <Row align="stretch">
        <Button
          variant="secondary"
          label={t('electronic.redraw')}
          disabled={strokes.length === 0 || finish.busy}
          onPress={() => onChange([])}
        />
        <Button
          grow
          label={t('electronic.sendCode')}
          busy={finish.busy}
          disabled={!online}
          onPress={finish.run}
        />
      </Row>
    </>
  );
}
