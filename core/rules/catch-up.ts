import { addDays, dateInVietnam, startOfDate } from '../calendar';
import { scheduledEvents } from '../contracts/event-kinds';
import { isLive, isUnderWay, standsAt } from '../contracts/lookups';
import { activeGrants } from '../contracts/readers';
import type { Contract } from '../contracts/records/contract';
import { announce, type Change } from './change';
import { expireGrants } from './court';
import { applyDueEvents } from './event-effects';
import { dropKeysOfFormerReaders } from './keys';
import { emptyDeadLinks } from './links';
import { bindNewAccounts } from './parties';
import { abandon } from './status';

const REMINDER_DAYS = [30, 7];

function reminderDates(contract: Contract): string[] {
  const { endDate } = contract;
  return endDate && isLive(contract) ? REMINDER_DAYS.map((days) => addDays(endDate, -days)) : [];
}

function followEndDate(change: Change, today: string): void {
  const { contract } = change.state;
  const { endDate: date } = contract;
  if (!date) return;
  const hasEnded = standsAt(contract, 'in_force') && date < today;
  if (hasEnded && !contract.termEnded) announce(change, 'term_ended', { date });
  contract.termEnded = hasEnded;

  const reminder = reminderDates(contract).findLast((due) => due <= today);
  if (!reminder || date < today || contract.remindedOn === reminder) return;
  contract.remindedOn = reminder;
  announce(change, 'term_ending', { date });
}

function nextDueAt({ state, at }: Change): string | null {
  const { contract } = state;
  const lastDay = isUnderWay(contract) ? contract.deadline : isLive(contract) && contract.endDate;
  const dates = [
    ...scheduledEvents(state).map(({ effectiveDate }) => effectiveDate),
    ...reminderDates(contract),
    ...(lastDay ? [addDays(lastDay, 1)] : []),
  ];
  const expiring = [...activeGrants(state), ...state.links.filter(({ keys }) => keys.length > 0)];
  const instants = [...dates.map(startOfDate), ...expiring.map(({ expiresAt }) => expiresAt)];
  return instants.filter((instant) => instant > at).sort()[0] ?? null;
}

/** Applies whatever follows without anyone acting, however long ago it fell due. */
export function catchUp(change: Change): void {
  const { contract } = change.state;
  const today = dateInVietnam(change.now);
  bindNewAccounts(change);
  if (isUnderWay(contract) && contract.deadline && contract.deadline < today)
    abandon(change, 'deadline_passed');
  applyDueEvents(change);
  followEndDate(change, today);
  expireGrants(change);
  emptyDeadLinks(change);
  dropKeysOfFormerReaders(change);
  contract.dueAt = nextDueAt(change);
}
