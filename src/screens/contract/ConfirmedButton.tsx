import type { ReactNode } from 'react';
import { ActionError } from '@/components/ActionError';
import { Button, type ButtonProps } from '@/components/Button';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { useContractChange, type ContractTask } from '@/store/contracts';

interface ConfirmedButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  question: string;
  consequence: string;
  task: ContractTask;
}

/** Changes a contract, after saying what follows from it and asking. */
export function ConfirmedButton({
  label,
  variant = 'destructive',
  question,
  consequence,
  task,
}: ConfirmedButtonProps): ReactNode {
  const confirm = useConfirm();
  const online = useOnline();
  const change = useContractChange();
  const action = useAction(() => change(task));
  const ask = async (): Promise<void> => {
    const destructive = variant === 'destructive';
    if (await confirm({ title: question, message: consequence, confirmLabel: label, destructive }))
      await action.run();
  };
  return (
    <>
      <ActionError action={action} />
      <Button label={label} variant={variant} busy={action.busy} disabled={!online} onPress={ask} />
    </>
  );
}
