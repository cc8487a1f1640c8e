import { common } from './common';
import { proof } from './proof';

/** A text is named `area.key`. */
export const areas = {
  common,
  proof,
};
