import type { ErrorCode } from '@giaplai/core/errors/catalogue';
import { useEffect, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { failureOf } from '@/lang/failure';
import { haptics } from '@/platform/haptics';
import { useAction, type Action } from './use-action';

export interface Submission extends Action {
  /** Busy, and past the check of the form: its values have been taken. */
  isSending: boolean;
}

/** Checks a form and sends it. A refusal named in `fieldOf` shows beside that field. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => unknown,
  fieldOf: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
): Submission {
  const [isSending, setSending] = useState(false);
  const [refused, setRefused] = useState<{ field: FieldPath<Values> }>();
  const { setFocus } = form;
  // After the render, because a form that is still frozen cannot take the focus.
  useEffect(() => {
    if (refused) setFocus(refused.field);
  }, [refused, setFocus]);

  const action = useAction(async () => {
    try {
      await form.handleSubmit((values) => {
        setSending(true);
        return send(values);
      }, haptics.failure)();
    } catch (error) {
      haptics.failure();
      const { code } = failureOf(error);
      const field = fieldOf[code];
      if (!field) throw error;
      form.setError(field, { message: code });
      setRefused({ field });
    } finally {
      setSending(false);
    }
  });
  return { ...action, isSending };
}
