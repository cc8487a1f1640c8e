import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { palettes } from '@/theme';
import type { AppAppearance } from './types';

export const appearance: AppAppearance = {
  apply({ theme, scheme }) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    void setBackgroundColorAsync(palettes[scheme].background);
  },
  // A phone has no window title.
  setTitle: () => undefined,
};
