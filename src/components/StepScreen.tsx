import type { ReactNode } from 'react';
import type { Action } from '@/hooks/use-action';
import { ActionButton } from './ActionButton';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { Column } from './Stack';
import { Text } from './Text';

export interface StepScreenProps extends Pick<
  ScreenHeaderProps,
  'title' | 'subtitle' | 'backTo' | 'onBack'
> {
  intro?: string;
  submitLabel: string;
  submit: Action;
  children?: ReactNode;
}

/** A short form with one way forward. */
export function StepScreen({
  intro,
  submitLabel,
  submit,
  children,
  ...heading
}: StepScreenProps): ReactNode {
  return (
    <Screen
      {...heading}
      width="narrow"
      footer={<ActionButton action={submit} label={submitLabel} />}
    >
      {!!intro && <Text tone="secondary">{intro}</Text>}
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}
