import { languageSchema, type Language } from '@giaplai/core/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './account';
import type { areas } from './areas';
import { common } from './common';
import { phone } from './phone';
import { wordsIn, type Translated } from './words';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translated<typeof areas> };
  }
}

/** The first of the device's languages that the app speaks, or else Vietnamese. */
export function deviceLanguage(): Language {
  const spoken = getLocales().map(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data,
  );
  return spoken.find(Boolean) ?? 'vi';
}

/** Each in its own language, so that someone who cannot read the current one finds theirs. */
export const languageNames: Record<Language, string> = { vi: 'Tiếng Việt', en: 'English' };

/** What signing in needs. The other texts come with the main part. */
const first = { account, common, phone };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: 'vi',
  resources: {
    vi: { translation: wordsIn(first, 'vi') },
    en: { translation: wordsIn(first, 'en') },
  },
  initAsync: false,
  // React never treats these texts as markup.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return languageSchema.parse(i18n.language);
}
