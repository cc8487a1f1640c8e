import type { Device } from '@giaplai/client/device';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { signalChange } from '@/store/feed-signals';

type Task<Result> = (device: Device) => Promise<Result>;

/** Runs a task, and has every screen of the organisation show its outcome. */
export function useOrganisationChange(): <Result>(task: Task<Result>) => Promise<Result> {
  const device = useDevice();
  return (task) => task(device).finally(() => signalChange('organisations'));
}

export interface Step {
  label: string;
  /** Said before the user confirms. */
  effect: string;
  destructive?: boolean;
  task: Task<unknown>;
}

/** The props of a row or button that asks first, and shows a failure as a toast. */
export function useConfirmedStep(): (
  step: Step,
) => Pick<Step, 'label' | 'destructive'> & { disabled: boolean; onPress(): void } {
  const confirm = useConfirm();
  const toast = useToast();
  const change = useOrganisationChange();
  const action = useAction((task: Task<unknown>) => change(task).catch(toast.error));
  return ({ label, effect, destructive, task }) => ({
    label,
    destructive,
    disabled: action.busy,
    async onPress() {
      if (await confirm({ title: `${label}?`, message: effect, confirmLabel: label, destructive }))
        await action.run(task);
    },
  });
}
