import { changePassword } from '@giaplai/client/accounts/credentials';
import { sendCode } from '@giaplai/client/accounts/sign-in';
import { newPasswordSchema, passwordSchema } from '@giaplai/core/accounts/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { FormText } from '@/components/FormFields';
import { goBack } from '@/components/ScreenHeader';
import { StepScreen } from '@/components/StepScreen';
import { useSession, useVisitor } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { useSubmit } from '@/hooks/use-submit';
import { ForgottenPasswordSteps } from './ForgottenPasswordSteps';

const schema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const visitor = useVisitor();
  const session = useSession();
  const [forgotten, setForgotten] = useState(false);
  const finish = (): void => {
    toast.show(t('account.passwordChanged'));
    goBack('/settings');
  };
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submit = useSubmit(form, (typed) => changePassword(visitor, session, typed).then(finish), {
    password_wrong: 'currentPassword',
  });
  const mailCode = useAction(async () => {
    await sendCode(visitor, session.user.email);
    setForgotten(true);
  });

  if (forgotten)
    return <ForgottenPasswordSteps onDone={finish} onBack={() => setForgotten(false)} />;
  return (
    <StepScreen
      title={t('settings.changePassword')}
      intro={t('account.newPasswordIntro')}
      backTo="/settings"
      submitLabel={t('account.savePassword')}
      submit={submit}
    >
      <FormText
        control={form.control}
        name="currentPassword"
        kind="password"
        label={t('settings.currentPassword')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormText
        control={form.control}
        name="newPassword"
        kind="newPassword"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        enterKeyHint="go"
        onSubmitEditing={submit.run}
      />
      <Button
        label={t('account.forgot')}
        variant="plain"
        compact
        busy={mailCode.busy}
        onPress={mailCode.run}
      />
      <ActionError action={mailCode} />
    </StepScreen>
  );
}
