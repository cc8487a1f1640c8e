import { randomUUID } from 'node:crypto';
import type { HappeningKind, NamedHappening, Recipient } from '@giaplai/core/contracts/happenings';
import { partyAt, personOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Insertable } from 'kysely';
import { HOUR, instant } from '../clock';
import type { Database } from '../database/connect';
import { enqueueEach } from '../jobs/job';
import type { Services } from '../services';
import { mailNoticeJob } from './mail-notice';
import type { NoticeTables } from './tables';

type NamedAnnouncement = NamedHappening & { recipients: Recipient[] };
type NewNotice = Insertable<NoticeTables['notices']>;

/** An address that nobody has proved may be mistyped: it hears only of its own invitation. */
const toldToInvitees = new Set<HappeningKind>([
  'invited',
  'party_removed',
  'declined',
  'withdrawn',
  'deadline_passed',
]);

function isTold(state: ContractState, kind: HappeningKind, { userId }: Recipient): boolean {
  return userId ? personOf(state, userId)?.role !== 'integration' : toldToInvitees.has(kind);
}

async function mailedOfCommentsLately(
  { clock }: Services,
  trx: Database,
  contractId: string,
): Promise<string[]> {
  const rows = await trx
    .selectFrom('notices')
    .select('recipientEmail')
    .where((where) => where.and({ contractId, kind: 'commented' }))
    .where('mailStatus', '<>', 'grouped')
    .where('at', '>', instant(clock, -HOUR))
    .execute();
  return rows.map(({ recipientEmail }) => recipientEmail);
}

/** Moves what was mailed to an invitee into the inbox that they now have. */
async function handOver(
  trx: Database,
  state: ContractState,
  { detail: { email = '' }, at }: NamedHappening,
): Promise<string | null> {
  const userId = partyAt(state, email)?.userId ?? null;
  await trx
    .updateTable('notices')
    .set({ userId, availableAt: at })
    .where((where) =>
      where.and({ contractId: state.contract.id, recipientEmail: email, userId: null }),
    )
    .execute();
  return userId;
}

/** The inbox items that announcements call for, yet to be stored. */
export async function noticesOf(
  services: Services,
  trx: Database,
  state: ContractState,
  announcements: NamedAnnouncement[],
): Promise<NewNotice[]> {
  const { id: contractId, title: contractTitle } = state.contract;
  const notices: NewNotice[] = [];
  for (const { recipients, ...happening } of announcements) {
    const spared =
      happening.kind === 'commented' ? await mailedOfCommentsLately(services, trx, contractId) : [];
    for (const { email, userId } of recipients.filter((to) => isTold(state, happening.kind, to))) {
      notices.push({
        ...happening,
        id: randomUUID(),
        contractId,
        contractTitle,
        recipientEmail: email,
        userId,
        availableAt: userId && happening.at,
        mailStatus: spared.includes(email) ? 'grouped' : 'queued',
      });
    }
  }
  return notices;
}

/** Queues the mail of stored notices. Returns the users whose inboxes changed. */
export async function giveNotices(
  trx: Database,
  state: ContractState,
  happenings: NamedHappening[],
  notices: NewNotice[],
): Promise<string[]> {
  const mailed = notices.filter(({ mailStatus }) => mailStatus === 'queued');
  await enqueueEach(
    trx,
    mailNoticeJob,
    mailed.map(({ id }) => ({ noticeId: id })),
  );
  const told = notices.map(({ userId }) => userId);
  for (const happening of happenings)
    if (happening.kind === 'party_joined') told.push(await handOver(trx, state, happening));
  return [...new Set(told.flatMap((userId) => userId ?? []))];
}
