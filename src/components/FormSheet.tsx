import type { PropsWithChildren, ReactNode } from 'react';
import type { Action } from '@/hooks/use-action';
import { ActionButton } from './ActionButton';
import { Sheet } from './Sheet';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  submit: Action;
  destructive?: boolean;
  visible?: boolean;
  onClose(): void;
}

export type SheetControl = Pick<FormSheetProps, 'visible' | 'onClose'>;

export function FormSheet({
  submitLabel,
  submit,
  destructive,
  visible = true,
  ...sheet
}: FormSheetProps): ReactNode {
  const footer = (
    <ActionButton
      action={submit}
      variant={destructive ? 'destructive' : 'primary'}
      label={submitLabel}
    />
  );
  return <Sheet visible={visible} footer={footer} {...sheet} />;
}
