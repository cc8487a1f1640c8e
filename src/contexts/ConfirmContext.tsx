import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { ConfirmDialogProps, Question } from '@/components/ConfirmDialog.types';

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [open, setOpen] = useState<ConfirmDialogProps | null>(null);
  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => {
        const onAnswer = (confirmed: boolean): void => {
          setOpen(null);
          resolve(confirmed);
        };
        setOpen({ question, onAnswer });
      }),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && <ConfirmDialog {...open} />}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider');
  return confirm;
}
