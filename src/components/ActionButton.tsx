import type { ReactNode } from 'react';
import type { Action } from '@/hooks/use-action';
import { ActionError } from './ActionError';
import { Button, type ButtonProps } from './Button';

interface ActionButtonProps extends Omit<ButtonProps, 'busy' | 'onPress'> {
  action: Action<[], unknown>;
}

/** Runs an action, and shows its failure above. */
export function ActionButton({ action, ...button }: ActionButtonProps): ReactNode {
  return (
    <>
      <ActionError action={action} />
      <Button {...button} busy={action.busy} onPress={action.run} />
    </>
  );
}
