import { acts } from '@giaplai/core/contracts/acts';
import { signaturesOn } from '@giaplai/core/contracts/lookups';
import type { Signature } from '@giaplai/core/contracts/records/signature';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { VersionStatement } from '@giaplai/core/contracts/statements';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { trustIn } from './trust';

/** A version's signatures so far, once it is known that a party made each, for one of its signers. */
export function provenSignatures(state: ContractState, statement: VersionStatement): Signature[] {
  const signatures = signaturesOn(state, statement.versionId);
  const isProven = ({ signer, signing, act }: Signature): boolean =>
    statement.signers.some(({ email }) => email === signer.email) &&
    trustIn(state).isPartySigned(acts.sign(statement, signing), act);
  refuseUnless(signatures.every(isProven), 'content_altered');
  return signatures;
}
