import type { Language } from '@giaplai/core/language';

/**
 * One area's texts, with both languages side by side so that neither can lack a key. Values go in
 * as {{name}}; a text that depends on {{count}} has the keys `x_one` and `x_other`.
 */
export type Words = Record<string, Record<Language, string>>;
