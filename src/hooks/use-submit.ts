import type { ErrorCode } from '@giaplai/core/errors/catalogue';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { failureOf } from '@/lang/failure';
import { haptics } from '@/platform/haptics';
import { useAction, type Action } from './use-action';

/** Checks a form and sends it. A refusal named in `fieldOf` shows beside that field. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => unknown,
  fieldOf: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
): Action {
  return useAction(async () => {
    try {
      await form.handleSubmit((values) => send(values), haptics.failure)();
    } catch (error) {
      haptics.failure();
      const { code } = failureOf(error);
      const field = fieldOf[code];
      if (!field) throw error;
      form.setError(field, { message: code }, { shouldFocus: true });
    }
  });
}
