import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { typedTextSlice } from '@/store/typed-text';

/** Like `useState('')`, but the text outlives the screen, a restart and an expired session. */
export function useTypedText(key: string): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  const kept = useAppSelector((state) => state.kept.typedText[key] ?? '');
  const keep = useCallback(
    (text: string) => void dispatch(typedTextSlice.actions.typed({ key, text })),
    [dispatch, key],
  );
  return [kept, keep];
}
