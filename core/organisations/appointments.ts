import type { Attestation, Claim } from '../crypto/attestation';
import { canonicalHash } from '../crypto/canonical';
import { uuidFromHex } from '../crypto/ids';
import { stewardsOf, type Appointment, type Member, type Organisation } from './organisation';

export function appointmentClaim(
  organisationId: string,
  { email, signingKey }: Omit<Appointment, 'act'>,
): Claim {
  return { kind: 'appoint', organisationId, email, administratorKey: signingKey };
}

/** Like a contract's, the id commits to its founder's key. */
export function organisationIdFor(founderKey: string, nonce: string): string {
  return uuidFromHex(canonicalHash({ kind: 'organisation', founderKey, nonce }));
}

/**
 * The stewards whose appointment leads back to the founder. Only these are given contracts unasked,
 * so a server cannot get in by listing an administrator of its own.
 */
export function appointedStewards(
  organisation: Organisation,
  isAttested: (claim: Claim, act: Attestation) => boolean,
): Member[] {
  const { id, founderKey, nonce, appointments } = organisation;
  if (organisationIdFor(founderKey, nonce) !== id) return [];
  const keys = new Set([founderKey]);
  const appointed = new Set<string>();
  // A set's iterator also visits what is added on the way.
  for (const key of keys) {
    for (const { act, ...appointee } of appointments) {
      if (act.signingKey !== key || !isAttested(appointmentClaim(id, appointee), act)) continue;
      appointed.add(appointee.email);
      if (appointee.signingKey) keys.add(appointee.signingKey);
    }
  }
  return stewardsOf(organisation).filter(({ email }) => appointed.has(email));
}
