import { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import { fullNameSchema } from '@giaplai/core/accounts/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { FormText } from '@/components/FormFields';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { StepScreen } from '@/components/StepScreen';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useFormat } from '@/hooks/use-format';
import { useSubmit } from '@/hooks/use-submit';

const schema = z.object({ fullName: fullNameSchema });

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { user, device, setUser } = useSession();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { fullName: user.fullName },
  });
  const submit = useSubmit(form, async (profile) => {
    await setUser(await device.api.call(accountEndpoints.updateProfile, profile));
    toast.show(t('common.saved'));
    goBack('/settings');
  });
  const nameIsLocked = user.kycStatus === 'pending' || user.kycStatus === 'verified';
  const facts = (
    <Card>
      {nameIsLocked && <CardRow label={t('account.fullName')} value={user.fullName} />}
      <CardRow label={t('account.email')} value={user.email} />
      <CardRow label={t('settings.since')} value={format.date(user.createdAt)} />
    </Card>
  );

  return nameIsLocked ? (
    <Screen title={t('settings.profile')} backTo="/settings" width="narrow">
      {facts}
      <Banner message={format.error('name_locked')} />
    </Screen>
  ) : (
    <StepScreen
      title={t('settings.profile')}
      backTo="/settings"
      submitLabel={t('common.save')}
      submit={submit}
    >
      <FormText
        control={form.control}
        name="fullName"
        kind="name"
        label={t('account.fullName')}
        hint={t('account.fullNameHint')}
        onSubmitEditing={submit.run}
      />
      {facts}
    </StepScreen>
  );
}
