import { languageSchema, type Language } from '@giaplai/core/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { areas } from './areas';
import type { Words } from './words';

type Areas = typeof areas;
type Translation = { [Area in keyof Areas]: Record<keyof Areas[Area], string> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

function resourcesIn(language: Language): { translation: object } {
  const pick = (words: Words): object =>
    Object.fromEntries(Object.entries(words).map(([key, texts]) => [key, texts[language]]));
  return {
    translation: Object.fromEntries(
      Object.entries(areas).map(([area, words]) => [area, pick(words)]),
    ),
  };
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
  resources: { vi: resourcesIn('vi'), en: resourcesIn('en') },
  initAsync: false,
  // React never treats these texts as markup.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return languageSchema.parse(i18n.language);
}
