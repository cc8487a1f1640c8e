import { newPasswordSchema } from '@giaplai/core/accounts/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormText } from '@/components/FormFields';
import { StepScreen, type StepScreenProps } from '@/components/StepScreen';
import { useSubmit } from '@/hooks/use-submit';

const schema = z.object({ password: newPasswordSchema });

interface NewPasswordStepProps extends Partial<Omit<StepScreenProps, 'submit'>> {
  onChosen(password: string): Promise<void>;
}

export function NewPasswordStep({ onChosen, children, ...step }: NewPasswordStepProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  const submit = useSubmit(form, ({ password }) => onChosen(password));
  return (
    <StepScreen
      title={t('account.newPasswordTitle')}
      intro={t('account.newPasswordIntro')}
      submitLabel={t('account.savePassword')}
      submit={submit}
      {...step}
    >
      <FormText
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={submit.run}
      />
      {children}
    </StepScreen>
  );
}
