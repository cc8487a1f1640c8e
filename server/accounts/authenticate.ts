import { hash } from 'node:crypto';
import type { User } from '@giaplai/core/accounts/user';
import type { Endpoint } from '@giaplai/core/api/endpoint';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { instant } from '../clock';
import { prepared } from '../database/prepared';
import type { Services } from '../services';

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

const liveSession = `
  from sessions join users on users.id = sessions.user_id
  where sessions.token_hash = $1 and sessions.expires_at > $2`;

const findSession = prepared<User & { sessionId: string; unlocked: boolean; readOnly: boolean }>(`
  select sessions.id as "sessionId", unlocked, users.id, email, full_name as "fullName", phone,
    role, language, court_name as "courtName", kyc_status as "kycStatus",
    kyc_method as "kycMethod", kyc_verified_at as "kycVerifiedAt", public_key as "publicKey",
    signing_key as "signingKey", users.created_at as "createdAt", read_only as "readOnly"
  ${liveSession}`);

/** The values of $1 and $2 in `callerIdSql`. */
export function callerValues({ clock }: Services, token: string): [Buffer, string] {
  return [hashToken(token), instant(clock)];
}

/** Asks the database every time, so that a revoked session ends at once on every server. */
export async function authenticate(
  services: Services,
  token: string,
  { access, method }: Pick<Endpoint, 'access' | 'method'>,
): Promise<{ user: User; sessionId: string }> {
  const [session] = token ? await findSession(services.pool, callerValues(services, token)) : [];
  refuseUnless(session, 'unauthenticated');
  const { sessionId, unlocked, readOnly, ...user } = session;
  refuseUnless(!readOnly || method === 'get', 'forbidden');
  refuseUnless(access !== 'locked' || user.role !== 'integration', 'forbidden');
  if (typeof access !== 'string') {
    refuseUnless(unlocked, 'session_locked');
    refuseUnless(access.includes(user.role), 'forbidden');
  }
  return { user, sessionId };
}

/**
 * `authenticate` as an SQL expression: the caller's id, or null where it would refuse. A query
 * that uses it and finds nothing must call `authenticate`, to tell a refusal from an empty answer.
 */
export function callerIdSql({ access }: Pick<Endpoint, 'access'>): string {
  const admitted =
    typeof access === 'string'
      ? ''
      : `and sessions.unlocked and users.role = any('{${access.join()}}')`;
  return `(select users.id ${liveSession} ${admitted})`;
}
