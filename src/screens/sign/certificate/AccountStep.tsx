import { providerLoginSchema, type OfferedProvider } from '@giaplai/core/certificates/endpoints';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/Button';
import { FormText } from '@/components/FormFields';
import { Row } from '@/components/Stack';
import { useFormat } from '@/hooks/use-format';
import { useSubmit } from '@/hooks/use-submit';
import { useTypedText } from '@/hooks/use-typed-text';
import { ProviderError } from './ProviderError';

interface AccountStepProps {
  provider: OfferedProvider;
  onFind(login: z.output<typeof providerLoginSchema>): Promise<void>;
  onBack(): void;
}

export function AccountStep({ provider, onFind, onBack }: AccountStepProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: providerId, name, accountKind, needsPassword } = provider;
  const [account, keepAccount] = useTypedText(`provider-account:${providerId}`);
  const [needsCode, setNeedsCode] = useState(false);
  const form = useForm({
    resolver: zodResolver(providerLoginSchema),
    defaultValues: { providerId, account, password: needsPassword ? '' : undefined },
  });
  const typed = useWatch({ control: form.control, name: 'account' });
  useEffect(() => keepAccount(typed.trim()), [keepAccount, typed]);

  const find = useSubmit(form, async (login) => {
    await onFind(login).catch((error: unknown) => {
      if (needsCode || !isRefusal(error, 'provider_code_needed')) throw error;
      form.setValue('code', '');
      setNeedsCode(true);
    });
  });
  const field = { control: form.control, onSubmitEditing: () => find.run() };
  return (
    <>
      <FormText
        {...field}
        name="account"
        label={t(`certificate.${accountKind}`)}
        hint={t('certificate.accountHint', { provider: name })}
        // Not the number pad: passport numbers have letters, and branch tax codes a hyphen.
        autoCapitalize="none"
        autoCorrect={false}
      />
      {needsPassword && (
        <FormText
          {...field}
          name="password"
          kind="password"
          // Or the browser would fill in the Giáp Lai password, which must never leave the device.
          autoComplete="one-time-code"
          label={t('certificate.password', { provider: name })}
          hint={t('certificate.secretHint')}
        />
      )}
      {needsCode && (
        <FormText
          {...field}
          autoFocus
          name="code"
          kind="number"
          autoComplete="one-time-code"
          label={t('certificate.otp')}
          hint={format.error('provider_code_needed')}
        />
      )}
      <ProviderError provider={name} action={find} />
      <Row align="stretch">
        <Button variant="secondary" label={t('common.back')} onPress={onBack} />
        <Button grow label={t('certificate.find')} busy={find.busy} onPress={find.run} />
      </Row>
    </>
  );
}
