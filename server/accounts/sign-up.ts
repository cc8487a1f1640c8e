import { randomUUID } from 'node:crypto';
import { accountClaims } from '@giaplai/core/accounts/credentials';
import type { ProvedAddress, signInEndpoints } from '@giaplai/core/accounts/endpoints';
import type { User } from '@giaplai/core/accounts/user';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { instant } from '../clock';
import type { OpenCall } from '../http/route';
import { randomToken } from '../secrets';
import type { Services } from '../services';
import type { Subject } from '../subject';
import { hashToken } from './authenticate';
import { requireKeyProof } from './key-proof';
import { passwordColumns } from './passwords';
import { beginSession, PROOF_MS } from './sessions';
import { takeStaffInvitation } from './staff';

/** Stands for a proved address while its owner chooses a name and a password. */
export async function issueTicket(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  email: string,
): Promise<ProvedAddress> {
  const ticket = randomToken();
  const expiresAt = instant(clock, PROOF_MS);
  await db
    .insertInto('signUpTickets')
    .values({ ticketHash: hashToken(ticket), email, expiresAt })
    .execute();
  return { kind: 'new', email, ticket };
}

async function addressOf({ db, clock }: Services, ticket: string): Promise<string> {
  const proved = await db
    .selectFrom('signUpTickets')
    .select('email')
    .where('ticketHash', '=', hashToken(ticket))
    .where('expiresAt', '>', instant(clock))
    .executeTakeFirst();
  refuseUnless(proved, 'address_not_proved');
  return proved.email;
}

export async function signUp(
  { services, input }: OpenCall<typeof signInEndpoints.signUp>,
  subjects: Subject[],
): Promise<{ token: string; user: User }> {
  const { ticket, fullName, language, keys, deviceName } = input;
  const { publicKey, signingKey, seedUnderRecoveryCode } = keys;
  const email = await addressOf(services, ticket);
  requireKeyProof(keys, accountClaims.ownKeys(email, keys), keys.attestation);
  const password = await passwordColumns(keys.password);

  return services.db.transaction().execute(async (trx) => {
    const staff = await takeStaffInvitation(trx, email);
    const user = await trx
      .insertInto('users')
      .values({
        id: randomUUID(),
        email,
        fullName,
        language,
        role: staff?.role ?? 'party',
        courtName: staff?.courtName,
        kycStatus: 'none',
        publicKey,
        signingKey,
        createdAt: instant(services.clock),
      })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    refuseUnless(user, 'account_exists');

    await trx
      .insertInto('credentials')
      .values({ userId: user.id, ...password, seedUnderRecoveryCode })
      .execute();
    for (const subject of subjects) await subject.onSignUp?.(services, trx, user);
    const { token } = await beginSession(services, trx, {
      userId: user.id,
      deviceName,
      begunWith: 'password',
    });
    return { token, user };
  });
}
