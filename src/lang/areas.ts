import { certificate, certificateStatus } from './certificate';
import { compare } from './compare';
import { negotiation } from './negotiation';
import { parties } from './parties';
import { compose } from './compose';
import { capacity } from './capacity';
import { phone } from './phone';
import { terms } from './terms';
import { desk } from './desk';
import { documents } from './documents';
import { account } from './account';
import { common } from './common';
import { identity, kyc } from './identity';
import { settings } from './settings';
import { video } from './video';
import {
  anchorStatus,
  contractType,
  eventState,
  role,
  status,
} from '@giaplai/core/contracts/vocabulary';
import { proof } from './proof';
import { contract } from './contract';
import { contracts } from './contracts';
import { court } from './court';
import { eventAction, eventCaution, eventEffect, eventGist, eventPrompt } from './event-types';
import { events } from './events';
import { exporting, verify } from './evidence';
import { history, inbox } from './inbox';
import { info } from './info/labels';
import { lock } from './lock';
import { nextStep } from './next-step';
import { integrations } from './integrations';
import { handOver, organisation, register } from './organisation';
import { privacy } from './privacy';
import { party } from './party';
import { electronic, sign } from './sign';
import { signature } from './signature';

/** A text is named `area.key`. */
export const areas = {
  account,
  common,
  settings,
  info,
  lock,
  status,
  contractType,
  role,
  eventState,
  anchorStatus,
  proof,
  exporting,
  verify,
  documents,
  kyc,
  identity,
  video,
  desk,
  contract,
  contracts,
  court,
  eventAction,
  eventCaution,
  eventEffect,
  eventGist,
  eventPrompt,
  events,
  history,
  inbox,
  nextStep,
  party,
  electronic,
  certificate,
  certificateStatus,
  sign,
  signature,
  terms,
  capacity,
  compose,
  parties,
  negotiation,
  compare,
  phone,
  organisation,
  register,
  handOver,
  integrations,
  privacy,
};
