import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';

const isShown = (element: Element | null): boolean => !!element?.getClientRects().length;

/** A browser drops the focus with the screen that is left. The next takes it, where it last had it. */
export function useArrivalFocus(): RefObject<HTMLElement | null> {
  const screen = useRef<HTMLElement>(null);
  const lastUsed = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      const frame = screen.current;
      const { activeElement, body } = document;
      if (activeElement === body || !isShown(activeElement))
        (isShown(lastUsed.current) ? lastUsed.current : frame)?.focus({ preventScroll: true });
      const remember = ({ target }: FocusEvent): void => {
        // Coming back to a field would raise a phone's keyboard.
        lastUsed.current = target instanceof HTMLButtonElement ? target : null;
      };
      frame?.addEventListener('focusin', remember);
      return () => frame?.removeEventListener('focusin', remember);
    }, []),
  );
  return screen;
}
