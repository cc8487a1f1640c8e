import { sendCode, verifyCode } from '@giaplai/client/accounts/sign-in';
import {
  mailedCodeMinutes,
  type LockedSession,
  type ProvedAddress,
} from '@giaplai/core/accounts/endpoints';
import { oneTimeCodeSchema } from '@giaplai/core/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { FormCode } from '@/components/FormFields';
import { StepScreen } from '@/components/StepScreen';
import { useVisitor } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { useSubmit } from '@/hooks/use-submit';

const schema = z.object({ code: oneTimeCodeSchema });

interface CodeStepProps {
  email: string;
  onProved(proof: LockedSession | ProvedAddress): unknown;
  onBack(): void;
  /** Other ways to get the code. */
  children?: ReactNode;
}

export function CodeStep({ email, onProved, onBack, children }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const visitor = useVisitor();
  const toast = useToast();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });
  const submit = useSubmit(
    form,
    async ({ code }) => onProved(await verifyCode(visitor, { email, code })),
    { mailed_code_wrong: 'code' },
  );
  const resend = useAction(async () => {
    await sendCode(visitor, email);
    form.reset();
    submit.reset();
    toast.show(t('account.resent'));
  });
  return (
    <StepScreen
      title={t('account.codeTitle')}
      intro={t('account.codeIntro', { email, minutes: mailedCodeMinutes })}
      onBack={onBack}
      submitLabel={t('common.continue')}
      submit={submit}
    >
      <FormCode
        control={form.control}
        name="code"
        label={t('account.code')}
        hint={t('account.codeHint')}
        autoFocus
        onSubmitEditing={submit.run}
      />
      <Button
        label={t('account.resend')}
        icon="refresh"
        variant="plain"
        compact
        busy={resend.busy}
        onPress={resend.run}
      />
      <ActionError action={resend} />
      {children}
    </StepScreen>
  );
}
