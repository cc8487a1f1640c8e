import { sendCode } from '@giaplai/client/accounts/sign-in';
import { emailSchema } from '@giaplai/core/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormText } from '@/components/FormFields';
import { StepScreen } from '@/components/StepScreen';
import { useVisitor } from '@/contexts/SessionContext';
import { useSubmit } from '@/hooks/use-submit';
import type { Errand } from '@/session/session-keeper';

const schema = z.object({ email: emailSchema });

interface AddressStepProps {
  errand: Errand;
  email: string;
  onSent(email: string): void;
}

export function AddressStep({ errand, email, onSent }: AddressStepProps): ReactNode {
  const { t } = useTranslation();
  const visitor = useVisitor();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email } });
  const submit = useSubmit(form, async (typed) => {
    await sendCode(visitor, typed.email);
    onSent(typed.email);
  });
  return (
    <StepScreen
      title={t(`account.${errand}Title`)}
      intro={t(`account.${errand}Intro`)}
      backTo="/sign-in"
      submitLabel={t('account.sendCode')}
      submit={submit}
    >
      <FormText
        control={form.control}
        name="email"
        kind="email"
        label={t('account.email')}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit.run}
      />
    </StepScreen>
  );
}
