import type { PropsWithChildren, ReactNode } from 'react';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { Action } from '@/hooks/use-action';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  submit: Action;
  visible: boolean;
  onClose(): void;
}

export type SheetControl = Pick<FormSheetProps, 'visible' | 'onClose'>;

export function FormSheet({ submitLabel, submit, ...sheet }: FormSheetProps): ReactNode {
  const footer = (
    <>
      <ActionError action={submit} />
      <Button label={submitLabel} busy={submit.busy} onPress={submit.run} />
    </>
  );
  return <Sheet footer={footer} {...sheet} />;
}
