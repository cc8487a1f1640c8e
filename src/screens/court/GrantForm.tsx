import { grantCourtAccess } from '@giaplai/client/contracts/court';
import { daysAfter } from '@giaplai/core/calendar';
import { caseNumberSchema, defaultGrantDays } from '@giaplai/core/contracts/commands';
import type { Court } from '@giaplai/core/court/endpoints';
import { randomId } from '@giaplai/core/crypto/ids';
import { fingerprintOf } from '@giaplai/core/crypto/public-keys';
import { lineSchema } from '@giaplai/core/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '@/components/ActionButton';
import { CardRow } from '@/components/CardRow';
import { FormSelect, FormText } from '@/components/FormFields';
import { Select } from '@/components/Select';
import { Column } from '@/components/Stack';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useToast } from '@/contexts/ToastContext';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { useSubmit } from '@/hooks/use-submit';
import { inGroups } from '@/lang/format';
import { useContractChange } from '@/store/contracts';

const durations = [30, 90, defaultGrantDays, 365];

const schema = z.object({
  courtId: lineSchema(1, 36),
  reviewerEmail: lineSchema(1, 254),
  caseNumber: caseNumberSchema,
  days: z.string().transform(Number),
});

interface GrantFormProps {
  contractId: string;
  courts: Court[];
  onGranted(): void;
}

export function GrantForm({ contractId, courts, onGranted }: GrantFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const change = useContractChange();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      courtId: '',
      reviewerEmail: '',
      caseNumber: '',
      days: String(defaultGrantDays),
    },
  });
  const { control } = form;
  const court = useController({ control, name: 'courtId' });
  const reviewerEmail = useWatch({ control, name: 'reviewerEmail' });
  const reviewersAt = (courtId: string): Court['reviewers'] =>
    courts.find(({ id }) => id === courtId)?.reviewers ?? [];
  const reviewers = reviewersAt(court.field.value);
  const reviewer = reviewers.find(({ email }) => email === reviewerEmail);
  // Asking the same again, as after a lost reply, makes one grant.
  const grantIds = useRef<Record<string, string>>({});

  const chooseCourt = (courtId: string): void => {
    const [only, ...others] = reviewersAt(courtId);
    court.field.onChange(courtId);
    form.setValue('reviewerEmail', only && others.length === 0 ? only.email : '');
    form.clearErrors('reviewerEmail');
  };
  const submit = useSubmit(form, async (grant) => {
    const question = {
      title: t('court.grantQuestion', { name: reviewer?.fullName }),
      message: t('court.grantConsequence', {
        date: format.date(daysAfter(new Date(), grant.days)),
      }),
      confirmLabel: t('court.grant'),
    };
    if (!(await confirm(question))) return;
    await change((device) => {
      const grantId = (grantIds.current[JSON.stringify(grant)] ??= randomId(device.crypto));
      return grantCourtAccess(device, contractId, { ...grant, grantId });
    });
    toast.show(t('court.granted'));
    onGranted();
  });

  return (
    <Column gap="lg">
      <Select
        label={t('court.court')}
        options={courts.map(({ id, name }) => ({ value: id, label: name }))}
        value={court.field.value}
        error={court.fieldState.error && format.error('required')}
        onChange={chooseCourt}
      />
      {reviewers.length > 0 && (
        <FormSelect
          control={control}
          name="reviewerEmail"
          label={t('role.reviewer')}
          options={reviewers.map(({ email, fullName }) => ({
            value: email,
            label: fullName,
            detail: email,
          }))}
        />
      )}
      {reviewer && (
        <CardRow mono label={t('party.fingerprint')} value={inGroups(fingerprintOf(reviewer))} />
      )}
      <FormText
        control={control}
        name="caseNumber"
        label={t('court.caseNumber')}
        hint={t('court.caseExample')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormSelect
        control={control}
        name="days"
        label={t('court.duration')}
        options={durations.map((days) => ({
          value: String(days),
          label: t('court.days', { days }),
        }))}
      />
      <ActionButton action={submit} label={t('court.grant')} disabled={!online} />
    </Column>
  );
}
