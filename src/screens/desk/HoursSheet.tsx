import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import { workingHoursSchema } from '@giaplai/core/identity/desk';
import { deskEndpoints } from '@giaplai/core/identity/desk-endpoints';
import { callRules } from '@giaplai/core/identity/video';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDate, FormText } from '@/components/FormFields';
import { FormSheet, type SheetControl } from '@/components/FormSheet';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDevice } from '@/contexts/SessionContext';
import { useSubmit } from '@/hooks/use-submit';
import { signalChange } from '@/store/feed-signals';

export function HoursSheet(sheet: SheetControl): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const today = dateInVietnam(new Date());
  const form = useForm({
    resolver: zodResolver(workingHoursSchema),
    defaultValues: { date: today, from: '09:00', to: '12:00' },
  });
  const submit = useSubmit(
    form,
    async (hours) => {
      await api.call(deskEndpoints.publishSlots, hours);
      signalChange('desk');
      sheet.onClose();
    },
    { slot_out_of_reach: 'date' },
  );
  return (
    <FormSheet
      title={t('desk.offerTimes')}
      submitLabel={t('desk.offer')}
      submit={submit}
      {...sheet}
    >
      <FormDate
        control={form.control}
        name="date"
        label={t('desk.date')}
        min={today}
        max={addDays(today, callRules.bookableDays)}
      />
      <Row align="flex-start" gap="md">
        {(['from', 'to'] as const).map((name) => (
          <Column key={name} grow>
            <FormText control={form.control} name={name} kind="number" label={t(`desk.${name}`)} />
          </Column>
        ))}
      </Row>
      <Text variant="note" tone="secondary">
        {t('desk.hoursHint')}
      </Text>
    </FormSheet>
  );
}
