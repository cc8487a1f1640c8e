import { signaturesOn } from '@giaplai/core/contracts/lookups';
import type { Signature } from '@giaplai/core/contracts/records/signature';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { VersionStatement } from '@giaplai/core/contracts/statements';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { trustIn } from './trust';

/** A version's signatures so far, once it is known that each is one of its signers' own. */
export function provenSignatures(state: ContractState, statement: VersionStatement): Signature[] {
  const signatures = signaturesOn(state, statement.versionId);
  const yetToSign = new Set(statement.signers.map(({ email }) => email));
  const isProven = (signature: Signature): boolean =>
    yetToSign.delete(signature.signer.email) && trustIn(state).isGenuine(signature, statement);
  refuseUnless(signatures.every(isProven), 'content_altered');
  return signatures;
}
