import { passwordSaltBytes, type PasswordRecord } from '@giaplai/core/accounts/credentials';
import type { signInEndpoints } from '@giaplai/core/accounts/endpoints';
import type { OutputOf } from '@giaplai/core/api/endpoint';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { hash, verify } from '@node-rs/argon2';
import type { Database } from '../database/connect';
import type { OpenCall } from '../http/route';
import { keyedHash } from '../secrets';
import type { Services } from '../services';
import { countAttempt, signInLimits } from './limits';
import { beginSession } from './sessions';
import type { AccountTables } from './tables';

type Credentials = AccountTables['credentials'];

function findCredentials(db: Database, email: string): Promise<Credentials | undefined> {
  return db
    .selectFrom('credentials')
    .innerJoin('users', 'id', 'userId')
    .selectAll('credentials')
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function passwordColumns({
  signInSecret,
  ...rest
}: PasswordRecord): Promise<Omit<Credentials, 'userId' | 'seedUnderRecoveryCode'>> {
  return { ...rest, signInSecretHash: await hash(signInSecret) };
}

/** Every address has a salt that nobody can predict, and devices keep it when they sign up. */
export async function saltFor({ db, secret }: Services, email: string): Promise<string> {
  const falseSalt = keyedHash(secret, 'false-salt', email).toString('base64', 0, passwordSaltBytes);
  return (await findCredentials(db, email))?.passwordSalt ?? falseSalt;
}

export async function checkPassword(
  call: Pick<OpenCall, 'services' | 'address'>,
  email: string,
  signInSecret: string,
): Promise<Credentials | null> {
  const refund = await countAttempt(call, signInLimits.passwordGuesses, email);
  const credentials = await findCredentials(call.services.db, email);
  if (!credentials) {
    // The same work as a check, so that the time taken gives nothing away.
    await hash(signInSecret);
    return null;
  }
  if (!(await verify(credentials.signInSecretHash, signInSecret))) return null;
  await refund();
  return credentials;
}

export async function signIn(
  call: OpenCall<typeof signInEndpoints.signIn>,
): Promise<OutputOf<typeof signInEndpoints.signIn>> {
  const { services } = call;
  const { email, signInSecret, deviceName } = call.input;
  const checked = await checkPassword(call, email, signInSecret);
  refuseUnless(checked, 'credentials_wrong');

  return services.db.transaction().execute(async (trx) => {
    // A password changed during the slow check must not leave a session of the old one behind.
    const user = await trx
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .forShare()
      .executeTakeFirst();
    const current = await findCredentials(trx, email);
    refuseUnless(
      user && current?.signInSecretHash === checked.signInSecretHash,
      'credentials_wrong',
    );
    const { token } = await beginSession(services, trx, {
      userId: user.id,
      deviceName,
      begunWith: 'password',
    });
    return { token, user, seedUnderPassword: checked.seedUnderPassword };
  });
}
