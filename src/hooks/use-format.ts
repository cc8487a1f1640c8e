import { usePreferences } from '@/contexts/PreferencesContext';
import { formats, type Format } from '@/lang/format';

export function useFormat(): Format {
  return formats[usePreferences().language];
}
