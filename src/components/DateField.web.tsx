import { dateSchema } from '@giaplai/core/fields';
import { useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readTypedDate, showTypedDate } from '@/lang/typed-date';
import type { DateFieldProps } from './DateField.types';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const unseen: CSSProperties = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  height: 0,
  visibility: 'hidden',
};

/** A date input puts the month first in an American browser, so only its calendar is used. */
export function DateField({
  value,
  onChange,
  onBlur,
  inputRef,
  min,
  max,
  ...field
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const calendar = useRef<HTMLInputElement>(null);
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <TextField
      {...field}
      ref={inputRef}
      kind="number"
      placeholder={t('common.datePattern')}
      value={typed ?? showTypedDate(value)}
      onChangeText={(text) => {
        setTyped(text);
        onChange(readTypedDate(text));
      }}
      onBlur={() => {
        setTyped(null);
        onBlur?.();
      }}
      suffix={
        <>
          <IconButton
            icon="calendar-outline"
            variant="plain"
            tone="secondary"
            label={t('common.openCalendar')}
            disabled={field.disabled}
            onPress={() => calendar.current?.showPicker()}
          />
          <input
            ref={calendar}
            type="date"
            min={min}
            max={max}
            value={dateSchema.safeParse(value).data ?? ''}
            onChange={({ target }) => onChange(target.value || null)}
            style={unseen}
          />
        </>
      }
    />
  );
}
