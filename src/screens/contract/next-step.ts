import { eventKinds, scheduledEvents } from '@giaplai/core/contracts/event-kinds';
import { hasSigned, nameOf, openClaims, partyOf, signersOf } from '@giaplai/core/contracts/lookups';
import {
  isTurnOf,
  obstacleTo,
  type Obstacle,
  type Situation,
} from '@giaplai/core/contracts/obstacles';
import { activeGrants } from '@giaplai/core/contracts/readers';
import type { Party } from '@giaplai/core/contracts/records/contract';
import type { ContractEvent } from '@giaplai/core/contracts/records/event';
import type { ContractState } from '@giaplai/core/contracts/state';
import { actionAwaitedFrom } from '@giaplai/core/contracts/summary';
import { standingOf } from '@giaplai/core/contracts/standing';
import type { nextStep } from '@/lang/next-step';
import { proposerOf, yetToSign } from '@/screens/events/event-facts';

type Wording = keyof typeof nextStep;

export interface NextStep {
  message: Wording;
  names?: string[];
  event?: ContractEvent;
  date?: string | null;
  button: Wording;
  /** Below the contract's own path. */
  path: string;
  /** Present when the step is the user's own. */
  own?: { obstacle: Obstacle };
}

const toRead = { button: 'toRead', path: 'negotiate' } as const;

function about(
  state: ContractState,
  event: ContractEvent,
  message: Wording,
  button: Wording,
): NextStep {
  const date = event.tookEffectAt ?? event.effectiveDate;
  return {
    message,
    names: [proposerOf(state, event)],
    event,
    date,
    button,
    path: `events/${event.id}`,
  };
}

function ownStep(it: Situation): NextStep | undefined {
  const { state, actor } = it;
  if (actor.role === 'court') {
    const grants = activeGrants(state).filter(({ courtUserId }) => courtUserId === actor.id);
    const cases = new Set(grants.map(({ caseNumber }) => caseNumber));
    const ends = grants.map(({ expiresAt }) => expiresAt);
    return { message: 'reviewer', names: [...cases], date: ends.sort().at(-1), ...toRead };
  }
  const awaited = actionAwaitedFrom(state, partyOf(state, actor.id));
  if (awaited === 'approve')
    return {
      message: 'approve',
      button: 'toApprove',
      path: 'negotiate',
      own: { obstacle: obstacleTo.approve(it) },
    };
  if (awaited === 'sign')
    return {
      message: 'sign',
      button: 'toSign',
      path: 'sign',
      own: { obstacle: obstacleTo.sign(it) },
    };
  const event =
    awaited &&
    state.events.find(
      ({ id, state: stage }) => stage === 'pending' && !hasSigned(state, actor.id, id),
    );
  if (!event) return undefined;
  return {
    ...about(state, event, 'counterSign', 'toProposal'),
    own: { obstacle: obstacleTo.signEvent(it, event) },
  };
}

function openMatter(state: ContractState): NextStep | undefined {
  const pending = state.events.find((event) => event.state === 'pending');
  if (pending) {
    const names = yetToSign(state, pending).map((signer) => nameOf(state, signer));
    return { ...about(state, pending, 'othersCounterSign', 'toProposal'), names };
  }
  const claim = openClaims(state).at(-1);
  if (claim) return about(state, claim, 'claim', 'toClaim');
  const [soonest] = scheduledEvents(state).sort((a, b) =>
    a.effectiveDate.localeCompare(b.effectiveDate),
  );
  return soonest && about(state, soonest, 'scheduled', 'toEvent');
}

function howItStands({ state, now }: Situation): NextStep {
  const { contract } = state;
  const namesOf = (isAwaited: (signer: Party) => boolean): string[] =>
    signersOf(state)
      .filter(isAwaited)
      .map((signer) => nameOf(state, signer));
  if (contract.abandonedBecause) return { message: contract.abandonedBecause, ...toRead };
  switch (standingOf(contract, now)) {
    case 'negotiating':
      return {
        message: 'othersApprove',
        names: namesOf((signer) => !signer.approvedVersionId),
        ...toRead,
      };
    case 'agreed':
    case 'signing':
      return {
        message: 'othersSign',
        names: namesOf((signer) => !signer.signedAt && isTurnOf(state, signer)),
        ...toRead,
      };
    case 'not_started':
      return { message: 'starts', date: contract.startDate, ...toRead };
    case 'term_ended':
      return { message: 'termEnded', date: contract.endDate, ...toRead };
  }
  const cause = state.events.findLast(
    ({ state: stage, type }) =>
      stage === 'effective' && eventKinds[type].leadsTo === contract.baseStatus,
  );
  if (!cause || cause.type === 'resume')
    return { message: 'concluded', date: contract.concludedAt, ...toRead };
  return about(
    state,
    cause,
    eventKinds[cause.type].oneSided ? 'gaveNotice' : 'tookEffect',
    'toEvent',
  );
}

/** The one thing to tell this user first: their own move, else an open matter, else the status. */
export function nextStepIn(it: Situation): NextStep {
  return ownStep(it) ?? openMatter(it.state) ?? howItStands(it);
}
