import type { Language } from '@giaplai/core/language';
import { IS_DOM } from 'expo/dom';
import { createContext, use, type CSSProperties, type ReactNode } from 'react';
import type { Words } from '@/lang/words';
import { brand, palettes, type Scheme } from '@/theme';
import './serif';
import './surface.css';
import './written.css';

export interface Look {
  scheme: Scheme;
  language: Language;
  fontScale: number;
}

export const LanguageContext = createContext<Language>('vi');

/** A web view has no access to the app's contexts, so it reads its texts directly. */
export function useWords<Area extends Words>(area: Area): (key: keyof Area) => string {
  const language = use(LanguageContext);
  return (key) => area[key]?.[language] ?? '';
}

/** The root of a DOM component: the app's colours as CSS variables, and its language. */
export function Surface({ look, children }: { look: Look; children: ReactNode }): ReactNode {
  const tokens = { ...palettes[look.scheme], ...brand, fontScale: look.fontScale };
  const variables = Object.entries(tokens).map(([name, value]) => [`--${name}`, value]);
  const style: CSSProperties = {
    ...Object.fromEntries(variables),
    colorScheme: look.scheme,
    position: IS_DOM ? 'fixed' : 'absolute',
  };
  return (
    <LanguageContext value={look.language}>
      <div className="surface" style={style}>
        {children}
      </div>
    </LanguageContext>
  );
}
