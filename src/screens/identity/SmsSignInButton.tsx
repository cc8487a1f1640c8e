import { phoneEndpoints } from '@giaplai/core/identity/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { useVisitor } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { useSmsOffer } from './use-sms-offer';

export function SmsSignInButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useVisitor();
  const toast = useToast();
  const send = useAction(async () => {
    await api.call(phoneEndpoints.sendSignInCode, { email });
    toast.show(t('phone.sentIfKnown'));
  });
  if (!useSmsOffer()) return null;
  return (
    <>
      <Button
        label={t('phone.bySms')}
        icon="chatbubble-outline"
        variant="plain"
        compact
        busy={send.busy}
        onPress={send.run}
      />
      <ActionError action={send} />
    </>
  );
}
