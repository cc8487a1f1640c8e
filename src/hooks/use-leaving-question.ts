import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import type { Question } from '@/components/ConfirmDialog.types';
import { useConfirm } from '@/contexts/ConfirmContext';
import { browserExits } from '@/platform/browser-exits';

/** Several parts of a screen may object to one departure. */
const askedAbout = new WeakSet<object>();

/** Asks before the screen is left, by any button or gesture, or its browser tab is closed. */
export function useLeavingQuestion(isAsked: boolean, question: Question): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const confirm = useConfirm();
  usePreventRemove(isAsked, async ({ data: { action } }) => {
    if (askedAbout.has(action)) return;
    askedAbout.add(action);
    if (await confirm(question)) navigation.dispatch(action);
  });

  const mayLeave = useEffectEvent(() => confirm(question));
  useEffect(() => (isAsked ? browserExits.guardClosing() : undefined), [isAsked]);
  useEffect(
    () => (isAsked && isFocused ? browserExits.guardHistory(() => mayLeave()) : undefined),
    [isAsked, isFocused],
  );
}
