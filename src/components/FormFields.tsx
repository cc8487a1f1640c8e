import { isErrorCode } from '@giaplai/core/errors/catalogue';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useFormat } from '@/hooks/use-format';
import { Checkbox, type ToggleProps } from './Checkbox';
import { CodeField } from './CodeField';
import { DateField } from './DateField';
import type { DateFieldProps } from './DateField.types';
import { Select, type SelectProps } from './Select';
import { Switch } from './Switch';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

type Bound<Props, Values extends FieldValues, Parsed> = Binding<Values, Parsed> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

/** A form's field, with its schema's error code put into words. */
function useBinding<Values extends FieldValues, Parsed>(
  binding: Binding<Values, Parsed>,
): ControllerRenderProps<Values> & { error?: string } {
  const format = useFormat();
  const { field, fieldState } = useController(binding);
  const code = fieldState.error?.message;
  return {
    ...field,
    error: fieldState.error && format.error(isErrorCode(code) ? code : 'invalid_input'),
  };
}

export function FormText<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Parsed>): ReactNode {
  const { ref, value, onChange, onBlur, error } = useBinding({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

export function FormCode<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Parsed>): ReactNode {
  const { ref, value, onChange, onBlur, error } = useBinding({ control, name });
  return (
    <CodeField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

export function FormDate<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Parsed>): ReactNode {
  const { ref, value, onChange, onBlur, error } = useBinding({ control, name });
  return (
    <DateField
      inputRef={ref}
      value={value ?? null}
      onChange={onChange}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}

export function FormSelect<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<SelectProps<string>, Values, Parsed>): ReactNode {
  const { value, onChange, error } = useBinding({ control, name });
  return <Select<string> value={value} onChange={onChange} error={error} {...props} />;
}

export function FormSwitch<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<ToggleProps, Values, Parsed>): ReactNode {
  const { value, onChange, error } = useBinding({ control, name });
  return <Switch value={!!value} onChange={onChange} error={error} {...props} />;
}

export function FormCheckbox<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<ToggleProps, Values, Parsed>): ReactNode {
  const { value, onChange, error } = useBinding({ control, name });
  return <Checkbox value={!!value} onChange={onChange} error={error} {...props} />;
}
