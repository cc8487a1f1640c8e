import { dateInVietnam } from '@giaplai/core/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useFormat } from '@/hooks/use-format';
import { Button } from './Button';
import type { DateFieldProps } from './DateField.types';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

// The system's calendar works in the phone's own zone, so both conversions do too.
const toLocal = (date: string): Date => moment(date).toDate();
const fromLocal = (date: Date): string => moment(date).format('YYYY-MM-DD');

export function DateField({
  value,
  onChange,
  onBlur,
  min,
  max,
  ...field
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { language, scheme } = usePreferences();
  const format = useFormat();
  const [highlighted, setHighlighted] = useState<Date | null>(null);
  const range = {
    minimumDate: min ? toLocal(min) : undefined,
    maximumDate: max ? toLocal(max) : undefined,
  };

  const choose = (date: Date): void => {
    setHighlighted(null);
    onChange(fromLocal(date));
    onBlur?.();
  };
  const open = (): void => {
    let first = value || dateInVietnam(new Date());
    if (min && first < min) first = min;
    if (max && first > max) first = max;
    if (Platform.OS === 'ios') setHighlighted(toLocal(first));
    else
      DateTimePickerAndroid.open({
        ...range,
        value: toLocal(first),
        onValueChange: (_, date) => choose(date),
      });
  };

  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        shown={value ? format.date(value) : null}
        onOpen={open}
        onClear={field.optional ? () => onChange(null) : undefined}
      />
      {highlighted && (
        <Sheet
          visible
          title={field.label}
          onClose={() => setHighlighted(null)}
          footer={<Button label={t('common.done')} onPress={() => choose(highlighted)} />}
        >
          <DateTimePicker
            {...range}
            display="inline"
            locale={language}
            themeVariant={scheme}
            value={highlighted}
            onValueChange={(_, date) => setHighlighted(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
