import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Action } from '@/hooks/use-action';
import { ActionError } from './ActionError';
import { Button } from './Button';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { Column } from './Stack';
import { Text } from './Text';

export interface StepScreenProps extends Pick<ScreenHeaderProps, 'title' | 'backTo' | 'onBack'> {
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
  const { onBack } = heading;
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
  return (
    <Screen
      {...heading}
      width="narrow"
      footer={
        <>
          <ActionError action={submit} />
          <Button label={submitLabel} busy={submit.busy} onPress={submit.run} />
        </>
      }
    >
      {!!intro && <Text tone="secondary">{intro}</Text>}
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}
