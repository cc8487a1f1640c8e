import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import type { FieldProps } from './Field';

/** Dates are YYYY-MM-DD, and null when the field is empty. */
export interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange(value: string | null): void;
  onBlur?(): void;
  /** In a browser, where the date is typed. */
  inputRef?: Ref<TextInput>;
  /** The calendar's range. The form's own rule still has to check a typed date. */
  min?: string;
  max?: string;
}
