import { desk } from './desk';
import { documents } from './documents';
import { account } from './account';
import { common } from './common';
import { identity, kyc } from './identity';
import { settings } from './settings';
import { video } from './video';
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
  kyc,
  identity,
  video,
  desk,
};
