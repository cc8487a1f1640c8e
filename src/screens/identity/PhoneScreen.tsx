import { formatPhone, phoneEndpoints, smsCodeMinutes } from '@giaplai/core/identity/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormCode, FormText } from '@/components/FormFields';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { goBack } from '@/components/ScreenHeader';
import { StepScreen } from '@/components/StepScreen';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useSubmit } from '@/hooks/use-submit';
import { KycBadge } from './KycBadge';

export function PhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { user, device, setUser } = useSession();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(phoneEndpoints.sendCode.input),
    defaultValues: { phone: '' },
  });
  const submit = useSubmit(form, async ({ phone }) => {
    await device.api.call(phoneEndpoints.sendCode, { phone });
    setSentTo(phone);
  });
  const remove = (): void =>
    void device.api.call(phoneEndpoints.remove, {}).then(setUser, toast.error);

  if (sentTo) return <PhoneCodeStep phone={sentTo} onBack={() => setSentTo(null)} />;
  return (
    <StepScreen
      title={t('phone.title')}
      intro={t('phone.intro')}
      backTo="/settings"
      submitLabel={t('phone.sendCode')}
      submit={submit}
    >
      {user.phone !== null && (
        <ListGroup>
          <ListRow label={formatPhone(user.phone)} value={<KycBadge status="verified" />} />
          <ListRow label={t('phone.remove')} destructive onPress={remove} />
        </ListGroup>
      )}
      <FormText
        control={form.control}
        name="phone"
        kind="phone"
        label={t(user.phone ? 'phone.newNumber' : 'phone.number')}
        onSubmitEditing={submit.run}
      />
    </StepScreen>
  );
}

function PhoneCodeStep({ phone, onBack }: { phone: string; onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const { device, setUser } = useSession();
  const form = useForm({
    resolver: zodResolver(phoneEndpoints.confirm.input),
    defaultValues: { phone, code: '' },
  });
  const submit = useSubmit(
    form,
    async (proof) => {
      await setUser(await device.api.call(phoneEndpoints.confirm, proof));
      goBack('/settings');
    },
    { sms_code_wrong: 'code' },
  );
  return (
    <StepScreen
      title={t('phone.title')}
      intro={t('phone.codeIntro', { number: formatPhone(phone), minutes: smsCodeMinutes })}
      onBack={onBack}
      submitLabel={t('phone.verify')}
      submit={submit}
    >
      <FormCode
        control={form.control}
        name="code"
        label={t('account.code')}
        autoFocus
        onSubmitEditing={submit.run}
      />
    </StepScreen>
  );
}
