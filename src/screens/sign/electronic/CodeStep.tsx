import { parseOrRefuse } from '@giaplai/core/errors/refusal';
import { oneTimeCodeSchema } from '@giaplai/core/fields';
import { signingCodeRules } from '@giaplai/core/signing/endpoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { failureOf } from '@/lang/failure';

const codeFaults = ['code_format', 'signing_code_wrong', 'signing_code_expired'];

interface CodeStepProps {
  sentTo: string;
  onConfirm(code: string): Promise<unknown>;
  onResend(channel?: 'sms'): Promise<unknown>;
  onRedraw(): void;
}

export function CodeStep({ sentTo, onConfirm, onResend, onRedraw }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const online = useOnline();
  const { phone } = useSession().user;
  const [code, setCode] = useState('');
  const confirm = useAction(async () => {
    try {
      await onConfirm(parseOrRefuse(oneTimeCodeSchema, code));
    } catch (error) {
      // Left in the field, a wrong code would cost another attempt on a second tap.
      if (failureOf(error).code === 'signing_code_wrong') setCode('');
      throw error;
    }
  });
  const resend = useAction(async (channel?: 'sms') => {
    await onResend(channel);
    setCode('');
    confirm.reset();
    toast.show(t('electronic.resent'));
  });
  const isCodeAtFault = !!confirm.error && codeFaults.includes(confirm.error.code);

  return (
    <>
      <Text>
        {t('electronic.codeSent', { address: sentTo, minutes: signingCodeRules.validMinutes })}
      </Text>
      <CodeField
        autoFocus
        label={t('electronic.code')}
        value={code}
        error={isCodeAtFault ? format.error(confirm.error) : null}
        onChangeText={setCode}
        onSubmitEditing={() => confirm.run()}
      />
      {!isCodeAtFault && <ActionError action={confirm} />}
      <ActionError action={resend} />
      <Button
        label={t(confirm.busy ? 'electronic.signing' : 'electronic.confirm')}
        busy={confirm.busy}
        disabled={!online}
        hint={online ? null : t('common.offline')}
        onPress={confirm.run}
      />
      <Row wrap justify="space-between">
        <Button
          compact
          variant="plain"
          label={t('electronic.resend')}
          busy={resend.busy}
          disabled={!online || confirm.busy}
          onPress={resend.run}
        />
        {phone && (
          <Button
            compact
            variant="plain"
            label={t('phone.bySms')}
            disabled={!online || confirm.busy || resend.busy}
            onPress={() => resend.run('sms')}
          />
        )}
        <Button
          compact
          variant="plain"
          label={t('electronic.redraw')}
          disabled={confirm.busy || resend.busy}
          onPress={onRedraw}
        />
      </Row>
    </>
  );
}
