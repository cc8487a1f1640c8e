import type { KycMethod } from '@giaplai/core/accounts/user';
import { rejectionSchema, type DeskCase } from '@giaplai/core/identity/desk';
import { deskEndpoints } from '@giaplai/core/identity/desk-endpoints';
import { kycReasonWording, type KycReason } from '@giaplai/core/identity/reasons';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect, FormText } from '@/components/FormFields';
import { FormSheet, type SheetControl } from '@/components/FormSheet';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useDevice } from '@/contexts/SessionContext';
import { useSubmit } from '@/hooks/use-submit';

const common = ['face_differs', 'name_differs', 'document_doubted', 'document_in_use'] as const;
const reasons = {
  ekyc: [...common, 'card_inconsistent', 'poses_wrong', 'front_blurred', 'back_blurred'],
  video: ['call_missed', ...common, 'document_expired', 'underage', 'different_person'],
} as const satisfies Record<KycMethod, readonly KycReason[]>;

export function RejectSheet({
  kyc,
  onDone,
  ...sheet
}: SheetControl & { kyc: DeskCase; onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { api } = useDevice();
  const form = useForm({ resolver: zodResolver(rejectionSchema) });
  const submit = useSubmit(form, async (rejection) => {
    await api.call(deskEndpoints.reject, { sessionId: kyc.id, ...rejection });
    onDone();
  });
  const options = reasons[kyc.method].map((value) => ({
    value,
    label: t(`desk.reason_${value}`),
    detail: kycReasonWording[value][language],
  }));
  return (
    <FormSheet
      destructive
      title={t('desk.rejectTitle')}
      submitLabel={t('desk.rejectConfirm')}
      submit={submit}
      {...sheet}
    >
      <FormSelect control={form.control} name="reason" label={t('desk.reason')} options={options} />
      <FormText control={form.control} name="note" label={t('desk.note')} optional multiline />
    </FormSheet>
  );
}
