import { passwordSchema, recoveryCodeSchema } from '@giaplai/core/accounts/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormText } from '@/components/FormFields';
import { StepScreen } from '@/components/StepScreen';
import { useSubmit } from '@/hooks/use-submit';

const kinds = {
  password: {
    rule: passwordSchema,
    intro: 'account.unlockByPassword',
    field: { kind: 'password' },
  },
  recoveryCode: {
    rule: recoveryCodeSchema,
    intro: 'account.unlockByRecoveryCode',
    field: { kind: 'number', multiline: true },
  },
} as const;

interface SecretStepProps {
  kind: keyof typeof kinds;
  email: string;
  onSubmit(secret: string): Promise<void>;
  onBack(): void;
  children: ReactNode;
}

export function SecretStep({
  kind,
  email,
  onSubmit,
  onBack,
  children,
}: SecretStepProps): ReactNode {
  const { t } = useTranslation();
  const { rule, intro, field } = kinds[kind];
  const form = useForm({
    resolver: zodResolver(z.object({ secret: rule })),
    defaultValues: { secret: '' },
  });
  const submit = useSubmit(form, ({ secret }) => onSubmit(secret), {
    password_wrong: 'secret',
    recovery_code_wrong: 'secret',
  });
  return (
    <StepScreen
      title={t('account.unlockTitle')}
      intro={t(intro, { email })}
      onBack={onBack}
      submitLabel={t('account.unlock')}
      submit={submit}
    >
      <FormText
        control={form.control}
        name="secret"
        label={t(`account.${kind}`)}
        autoFocus
        onSubmitEditing={submit.run}
        {...field}
      />
      {children}
    </StepScreen>
  );
}
