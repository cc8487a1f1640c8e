import { accountErrors } from './accounts';
import { anchorErrors } from './anchors';
import { certificateErrors } from './certificates';
import { companionErrors } from './companion';
import { contractErrors } from './contracts';
import { courtErrors } from './court';
import { documentErrors } from './documents';
import { draftingErrors } from './drafting';
import { eventErrors } from './events';
import { evidenceErrors } from './evidence';
import { generalErrors } from './general';
import { identityErrors } from './identity';
import { organisationErrors } from './organisations';
import { sealingErrors } from './sealing';
import { signingErrors } from './signing';

/** Every reason for which the server or a device refuses something. */
export const errorCatalogue = {
  ...generalErrors,
  ...accountErrors,
  ...anchorErrors,
  ...contractErrors,
  ...courtErrors,
  ...documentErrors,
  ...draftingErrors,
  ...eventErrors,
  ...evidenceErrors,
  ...identityErrors,
  ...organisationErrors,
  ...sealingErrors,
  ...signingErrors,
  ...certificateErrors,
  ...companionErrors,
};

export type ErrorCode = keyof typeof errorCatalogue;

export function isErrorCode(text: unknown): text is ErrorCode {
  return typeof text === 'string' && Object.hasOwn(errorCatalogue, text);
}
