import type { Happening, HappeningDetail, NamedHappening } from '../contracts/happenings';
import { nameOf, personOf } from '../contracts/lookups';
import type { ContractState } from '../contracts/state';
import type { Language } from '../language';
import { plainDate } from '../text/dates';
import { fillIn } from '../text/fill-in';
import { eventTypeNames } from './event-names';
import {
  oneSidedSentences,
  sentences,
  specialSentences,
  versionName,
  type Sentence,
} from './sentences';

function nameAt(state: ContractState, email: string): string {
  const grant = state.grants.find(({ reviewerEmail }) => reviewerEmail === email);
  if (grant) return personOf(state, grant.courtUserId)?.fullName ?? email;
  const party = state.parties.findLast(({ inviteEmail }) => inviteEmail === email);
  return party ? nameOf(state, party) : email;
}

/** Adds the names as they are now, so that the entry reads the same ever after. */
export function withNames<H extends Happening>(
  state: ContractState,
  happening: H,
): H & NamedHappening {
  const actor = personOf(state, happening.actorId);
  const { email } = happening.detail;
  return {
    ...happening,
    actorName: actor?.fullName ?? null,
    personName: email && email !== actor?.email ? nameAt(state, email) : null,
  };
}

function sentenceFor({ kind, detail, actorName, personName }: NamedHappening): Sentence {
  const oneSided = detail.eventType && oneSidedSentences[detail.eventType];
  if (kind === 'event_effective' && !actorName) return specialSentences.dateCame;
  if (oneSided && (kind === 'event_effective' || kind === 'event_scheduled')) return oneSided;
  if (oneSided && kind === 'event_proposed') return specialSentences.oneSidedSigned;
  if (kind === 'commented' && detail.eventType) return specialSentences.replied;
  if (kind === 'party_removed' && !personName) return specialSentences.left;
  if (kind === 'access_shared' && !personName) return specialSentences.usedLink;
  if (kind === 'court_read' && detail.read === 'files') return specialSentences.fileRead;
  return sentences[kind];
}

/** The version or event that a happening concerns, as it reads inside a sentence. */
export function nameRecord(
  { eventType, versionNumber }: HappeningDetail,
  language: Language,
): string {
  return eventType
    ? `“${eventTypeNames[eventType][language]}”`
    : `${versionName[language]} ${versionNumber}`;
}

/** The one sentence that tells of a happening in mail, the inbox and the history. */
export function wordHappening(happening: NamedHappening, language: Language): string {
  const { actorName, personName, detail } = happening;
  return fillIn(sentenceFor(happening)[language], {
    actor: actorName,
    person: personName ?? actorName,
    version: detail.versionNumber,
    event: detail.eventType && eventTypeNames[detail.eventType][language],
    record: nameRecord(detail, language),
    date: detail.date && plainDate(detail.date, language),
    court: detail.courtName,
    case: detail.caseNumber,
  });
}
