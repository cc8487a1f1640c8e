import { useState, type ReactNode } from 'react';
import type { ChoicesProps } from './Choices';
import { ChoiceSheet } from './ChoiceSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export interface SelectProps<Value extends string> extends FieldProps, ChoicesProps<Value> {
  placeholder?: string;
}

export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...field}
        icon="chevron-down"
        shown={chosen?.label}
        onOpen={() => setOpen(true)}
      />
      <ChoiceSheet
        label={field.label}
        options={options}
        value={value}
        onChange={onChange}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
