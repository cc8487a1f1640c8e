import { languageSchema, type Language } from '@giaplai/core/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';
import { deviceLanguage, i18n } from '@/lang/i18n';
import { appearance } from '@/platform/appearance';
import type { Scheme } from '@/theme';

const STORAGE_KEY = 'giaplai.preferences';

const choicesSchema = z.object({
  language: languageSchema.optional(),
  theme: z.enum(['system', 'light', 'dark']).optional(),
  crashReportConsents: z.record(z.string(), z.string().optional()).optional(),
});
type Choices = z.infer<typeof choicesSchema>;

export interface Preferences {
  language: Language;
  theme: Scheme | 'system';
  /** The theme in effect. */
  scheme: Scheme;
  /** When each user of this phone agreed, by their id. */
  crashReportConsents?: Choices['crashReportConsents'];
  choose(choices: Choices): void;
}

const PreferencesContext = createContext<Preferences | null>(null);

async function storedChoices(): Promise<Choices> {
  try {
    return choicesSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    return {};
  }
}

export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const [choices, setChoices] = useState<Choices | null>(null);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { language = deviceLanguage(), theme = 'system', crashReportConsents } = choices ?? {};
  const scheme = theme === 'system' ? systemScheme : theme;

  const choose = useCallback((chosen: Choices) => {
    if (chosen.language) void i18n.changeLanguage(chosen.language);
    setChoices((earlier) => ({ ...earlier, ...chosen }));
  }, []);

  useEffect(() => {
    void storedChoices().then(choose);
  }, [choose]);
  useEffect(() => {
    if (choices) void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(choices));
  }, [choices]);
  useEffect(() => appearance.apply({ language, theme, scheme }), [language, theme, scheme]);

  const preferences = useMemo(
    () => ({ language, theme, scheme, crashReportConsents, choose }),
    [language, theme, scheme, crashReportConsents, choose],
  );
  return choices && <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}

export function usePreferences(): Preferences {
  const preferences = use(PreferencesContext);
  if (!preferences) throw new Error('usePreferences needs a PreferencesProvider');
  return preferences;
}
