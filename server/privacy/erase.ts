import type { User } from '@giaplai/core/accounts/user';
import { instant } from '../clock';
import { deleteDraftsOf } from '../contracts/delete-draft';
import type { Database } from '../database/connect';
import { eraseCaptures } from '../identity/captures';
import { withdrawSession } from '../identity/outcomes';
import { sessionsAt } from '../identity/sessions';
import { pendingStages } from '../identity/tables';
import type { Services } from '../services';
import { callOff } from '../video/booking';

const ownTables = [
  'sessions',
  'credentials',
  'retiredKeys',
  'smsCodes',
  'signingCodes',
  'signingAttempts',
  'signingRequests',
  'templates',
] as const;
const addressTables = ['mailedCodes', 'signUpTickets', 'memberInvitations'] as const;

/** The record of each consent and decision stays, as does the log of who saw the pictures. */
async function eraseIdentityCaptures(services: Services, trx: Database, user: User): Promise<void> {
  for (const session of await sessionsAt(trx, user.id, ['capturing', ...pendingStages]))
    await (session.stage === 'call' ? callOff : withdrawSession)({ services, trx, user, session });
  const sessions = await trx
    .selectFrom('kycSessions')
    .select('id')
    .where('userId', '=', user.id)
    .execute();
  for (const { id } of sessions) {
    await eraseCaptures(trx, id);
    await trx.deleteFrom('kycSelfieHashes').where('sessionId', '=', id).execute();
  }
}

/** Deletes all that is the user's alone. What other people's contracts rest on stays. */
export async function eraseAccount(services: Services, trx: Database, user: User): Promise<void> {
  await eraseIdentityCaptures(services, trx, user);
  await deleteDraftsOf(services, trx, user.id);
  await trx
    .updateTable('files')
    .set({ expiresAt: instant(services.clock) })
    .where('uploaderId', '=', user.id)
    .where('expiresAt', 'is not', null)
    .execute();
  for (const table of ownTables)
    await trx.deleteFrom(table).where('userId', '=', user.id).execute();
  for (const table of addressTables)
    await trx.deleteFrom(table).where('email', '=', user.email).execute();

  const seats = trx
    .selectFrom('parties')
    .select('parties.id')
    .where('userId', '=', user.id)
    .limit(1);
  const tookPart = await seats.executeTakeFirst();
  const hasSigned = await seats
    .innerJoin('signatures', (join) =>
      join
        .onRef('signatures.contractId', '=', 'parties.contractId')
        .onRef('partyId', '=', 'parties.id'),
    )
    .executeTakeFirst();
  // The keyed hash of an ID number is all that can still tie a signature to one person.
  if (!hasSigned) await trx.deleteFrom('verifiedNumbers').where('userId', '=', user.id).execute();
  if (!tookPart)
    await trx
      .updateTable('kycSessions')
      .set({ fullName: '', note: null })
      .where('userId', '=', user.id)
      .execute();
  await trx
    .updateTable('users')
    .set({
      email: `${user.id}@closed.invalid`,
      phone: null,
      fullName: tookPart ? user.fullName : '',
    })
    .where('id', '=', user.id)
    .execute();
}
