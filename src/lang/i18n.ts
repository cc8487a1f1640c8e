import { languageSchema, type Language } from '@giaplai/core/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { areas } from './areas';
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

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: 'vi',
  resources: {
    vi: { translation: wordsIn(areas, 'vi') },
    en: { translation: wordsIn(areas, 'en') },
  },
  initAsync: false,
  // React never treats these texts as markup.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return languageSchema.parse(i18n.language);
}
