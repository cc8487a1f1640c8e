import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme';

/** Whether there is room for two panes. */
export function useWide(): boolean {
  return useWindowDimensions().width >= layout.desk;
}
