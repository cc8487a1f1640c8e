import { languageSchema } from '@giaplai/core/language';
import { areas } from './areas';
import { i18n } from './i18n';
import { wordsIn } from './words';

for (const language of languageSchema.options) {
  i18n.addResourceBundle(language, 'translation', wordsIn(areas, language));
}
