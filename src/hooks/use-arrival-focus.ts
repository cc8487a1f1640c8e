import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's navigation moves the screen reader's focus by itself. */
export function useArrivalFocus(): RefObject<View | null> | undefined {
  return undefined;
}
