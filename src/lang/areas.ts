import { documents } from './documents';
import { account } from './account';
import { common } from './common';
import { settings } from './settings';
import { anchorStatus, contractType, eventState, role, status } from './vocabulary';
import { proof } from './proof';

/** A text is named `area.key`. */
export const areas = {
  account,
  common,
  settings,
  status,
  contractType,
  role,
  eventState,
  anchorStatus,
  proof,
  documents,
};
