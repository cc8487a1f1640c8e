import { closeAccount } from '@giaplai/client/privacy/close-account';
import { passwordSchema } from '@giaplai/core/accounts/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormText } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { useSession, useVisitor } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useSubmit } from '@/hooks/use-submit';

const schema = z.object({ password: passwordSchema });

export function CloseSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const visitor = useVisitor();
  const session = useSession();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  const submit = useSubmit(
    form,
    async ({ password }) => {
      await closeAccount(visitor, session, password);
      await session.signOut();
      toast.show(t('privacy.closed'));
    },
    { password_wrong: 'password' },
  );
  return (
    <FormSheet
      destructive
      title={t('privacy.closeQuestion')}
      submitLabel={t('privacy.closeForGood')}
      submit={submit}
      onClose={onClose}
    >
      <Text>{t('privacy.closeEffect')}</Text>
      <FormText
        control={form.control}
        name="password"
        kind="password"
        label={t('settings.currentPassword')}
      />
    </FormSheet>
  );
}
