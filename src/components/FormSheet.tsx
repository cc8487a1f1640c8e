import type { PropsWithChildren, ReactNode } from 'react';
import type { Action } from '@/hooks/use-action';
import { ActionError } from './ActionError';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  submit: Action;
  destructive?: boolean;
  visible: boolean;
  onClose(): void;
}

export type SheetControl = Pick<FormSheetProps, 'visible' | 'onClose'>;

export function FormSheet({
  submitLabel,
  submit,
  destructive,
  ...sheet
}: FormSheetProps): ReactNode {
  const footer = (
    <>
      <ActionError action={submit} />
      <Button
        variant={destructive ? 'destructive' : 'primary'}
        label={submitLabel}
        busy={submit.busy}
        onPress={submit.run}
      />
    </>
  );
  return <Sheet footer={footer} {...sheet} />;
}
