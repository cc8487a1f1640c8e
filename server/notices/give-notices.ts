import { randomUUID } from 'node:crypto';
import type { HappeningKind, NamedHappening, Recipient } from '@giaplai/core/contracts/happenings';
import { partyAt, personOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { MailStatus } from '@giaplai/core/notices/notice';
import { HOUR, instant } from '../clock';
import type { Database } from '../database/connect';
import { enqueue } from '../jobs/job';
import type { Services } from '../services';
import { mailNoticeJob } from './mail-notice';

type NamedAnnouncement = NamedHappening & { recipients: Recipient[] };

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
): Promise<Recipient[]> {
  const userId = partyAt(state, email)?.userId ?? null;
  await trx
    .updateTable('notices')
    .set({ userId, availableAt: at })
    .where((where) =>
      where.and({ contractId: state.contract.id, recipientEmail: email, userId: null }),
    )
    .execute();
  return [{ email, userId }];
}

async function giveNotice(
  services: Services,
  trx: Database,
  state: ContractState,
  { recipients, ...happening }: NamedAnnouncement,
): Promise<Recipient[]> {
  const { id: contractId, title: contractTitle } = state.contract;
  const told = recipients.filter((recipient) => isTold(state, happening.kind, recipient));
  if (told.length === 0) return [];
  const spared =
    happening.kind === 'commented' ? await mailedOfCommentsLately(services, trx, contractId) : [];

  const notices = told.map(({ email, userId }) => ({
    ...happening,
    id: randomUUID(),
    contractId,
    contractTitle,
    recipientEmail: email,
    userId,
    availableAt: userId && happening.at,
    mailStatus: (spared.includes(email) ? 'grouped' : 'queued') as MailStatus,
  }));
  await trx.insertInto('notices').values(notices).execute();
  for (const { id, mailStatus } of notices)
    if (mailStatus === 'queued') await enqueue(trx, mailNoticeJob, { noticeId: id });
  return told;
}

/** Makes the inbox items and queues their mail. Returns the users whose inboxes changed. */
export async function giveNotices(
  services: Services,
  trx: Database,
  state: ContractState,
  announcements: NamedAnnouncement[],
): Promise<string[]> {
  const told: Recipient[] = [];
  for (const announcement of announcements) {
    if (announcement.kind === 'party_joined')
      told.push(...(await handOver(trx, state, announcement)));
    told.push(...(await giveNotice(services, trx, state, announcement)));
  }
  return [...new Set(told.flatMap(({ userId }) => userId ?? []))];
}
