import { createContext, use, useMemo } from 'react';
import { usePreferences } from '@/contexts/PreferencesContext';
import { palettes, type Palette } from '@/theme';

/** What the content lies on, so that a card stands out from any of them. */
export const SurfaceContext = createContext<'plain' | 'grouped' | 'sheet'>('plain');

export function usePalette(): Palette {
  const palette = palettes[usePreferences().scheme];
  const surface = use(SurfaceContext);
  return useMemo(() => {
    if (surface === 'plain') return palette;
    if (surface === 'sheet') return { ...palette, background: palette.sheet };
    return { ...palette, background: palette.groupedBackground, card: palette.groupedCard };
  }, [palette, surface]);
}
