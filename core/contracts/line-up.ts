import type { ErrorCode } from '../errors/catalogue';
import { limits } from '../limits';
import type { Invitee } from './terms';

/** Why these people cannot make a contract together, or null if they can. */
export function faultInLineUp(
  parties: readonly Pick<Invitee, 'email' | 'role' | 'side'>[],
): ErrorCode | null {
  const signers = parties.filter(({ role }) => role === 'signer');
  if (parties.length > limits.parties) return 'too_many_parties';
  if (new Set(parties.map(({ email }) => email)).size < parties.length) return 'party_repeated';
  if (signers.length < 2) return 'too_few_signers';
  return new Set(signers.map(({ side }) => side)).size < 2 ? 'too_few_sides' : null;
}
