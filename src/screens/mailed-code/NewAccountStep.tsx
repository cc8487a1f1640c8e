import type { NewKeysSession } from '@giaplai/client/accounts/session';
import { signUp } from '@giaplai/client/accounts/sign-up';
import type { ProvedAddress } from '@giaplai/core/accounts/endpoints';
import { fullNameSchema, newPasswordSchema } from '@giaplai/core/accounts/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormText } from '@/components/FormFields';
import { StepScreen } from '@/components/StepScreen';
import { Text } from '@/components/Text';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useVisitor } from '@/contexts/SessionContext';
import { useSubmit } from '@/hooks/use-submit';
import { LegalLinks } from '../info/LegalLinks';

const schema = z.object({ fullName: fullNameSchema, password: newPasswordSchema });

interface NewAccountStepProps {
  proved: ProvedAddress;
  onCreated(session: NewKeysSession): void;
  onBack(): void;
}

export function NewAccountStep({ proved, onCreated, onBack }: NewAccountStepProps): ReactNode {
  const { t } = useTranslation();
  const visitor = useVisitor();
  const { language } = usePreferences();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { fullName: '', password: '' },
  });
  const submit = useSubmit(form, async (typed) =>
    onCreated(await signUp(visitor, proved, { ...typed, language })),
  );
  return (
    <StepScreen
      title={t('account.detailsTitle')}
      intro={t('account.detailsIntro', { email: proved.email })}
      onBack={onBack}
      submitLabel={t('account.create')}
      submit={submit}
    >
      <FormText
        control={form.control}
        name="fullName"
        kind="name"
        label={t('account.fullName')}
        hint={t('account.fullNameHint')}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('account.password')}
        hint={t('account.passwordHint')}
        enterKeyHint="go"
        onSubmitEditing={submit.run}
      />
      <Text variant="note" tone="secondary">
        {t('account.acceptsTerms')}
      </Text>
      <LegalLinks />
    </StepScreen>
  );
}
