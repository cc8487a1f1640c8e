import type { Person } from '@giaplai/core/accounts/user';
import { acts, contractIdFor } from '@giaplai/core/contracts/acts';
import { signersAfter } from '@giaplai/core/contracts/event-kinds';
import type { Keyring } from '@giaplai/core/contracts/keyring';
import { partyAt, signaturesOn } from '@giaplai/core/contracts/lookups';
import { activeGrants, currentPin } from '@giaplai/core/contracts/readers';
import type { Signature } from '@giaplai/core/contracts/records/signature';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Statement } from '@giaplai/core/contracts/statements';
import type { Capacity } from '@giaplai/core/contracts/terms';
import type { Attestation, Claim } from '@giaplai/core/crypto/attestation';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { SignerKey } from '@giaplai/core/verification/evidence';
import { isAttestedOnce } from './checked-acts';

/** What a device can establish about a contract's people without taking the server's word. */
export interface Trust {
  isPartySigned(claim: Claim, act: Attestation | null | undefined): boolean;
  /** Whether the signer that it names made it. An act does not name its author, so a pin must. */
  isGenuine(signature: Signature, statement: Statement): boolean;
  /** Whether a party signed this person's addition. */
  isAdmitted(person: Person): boolean;
  /** Whether a party signed for the keys that this person has now. */
  isPinned(person: Person): boolean;
}

/**
 * Trusts the founder's key, to which the id commits, and each key that a trusted key has pinned.
 * Trust only grows, so that nothing one party signs can take it from another.
 */
export function partySignatureCheck({ contract, pins, links }: Keyring): Trust['isPartySigned'] {
  refuseUnless(
    contractIdFor(contract.founderKey, contract.nonce) === contract.id,
    'content_altered',
  );
  const partyKeys = new Set([contract.founderKey]);
  const partyLinks: Keyring['links'] = [];
  // A link's key may do one thing: pin the address that the link was made for.
  const isByLink = (claim: Claim, act: Attestation): boolean =>
    claim.kind === 'pin' &&
    partyLinks.some((link) => link.signingKey === act.signingKey && link.email === claim.email);
  const isPartySigned: Trust['isPartySigned'] = (claim, act) =>
    !!act && (partyKeys.has(act.signingKey) || isByLink(claim, act)) && isAttestedOnce(claim, act);

  // A set's iterator also visits what is added on the way.
  for (const voucher of partyKeys) {
    const made = links.filter(
      (link) =>
        link.act.signingKey === voucher && isAttestedOnce(acts.link(contract.id, link), link.act),
    );
    partyLinks.push(...made);
    const vouchers = new Set([voucher, ...made.map(({ signingKey }) => signingKey)]);
    for (const pin of pins) {
      if (pin.isReviewer || partyKeys.has(pin.signingKey) || !vouchers.has(pin.act.signingKey))
        continue;
      if (isPartySigned(acts.pin(contract.id, pin), pin.act)) partyKeys.add(pin.signingKey);
    }
  }
  return isPartySigned;
}

function pinnedKeys(
  { contract, pins }: Keyring,
  isPartySigned: Trust['isPartySigned'],
): SignerKey[] {
  return pins
    .filter((pin) => !pin.isReviewer && isPartySigned(acts.pin(contract.id, pin), pin.act))
    .map(({ email, signingKey }) => ({ email, signingKey }));
}

/** Every key, past or present, that a party has signed for. */
export function signerKeysOf(keyring: Keyring): SignerKey[] {
  const { id, founderKey, nonce } = keyring.contract;
  if (contractIdFor(founderKey, nonce) !== id) return [];
  return pinnedKeys(keyring, partySignatureCheck(keyring));
}

function signersOnRecord(state: ContractState, isPartySigned: Trust['isPartySigned']): Capacity[] {
  const { id } = state.contract;
  const change = state.events.findLast(
    (event) => event.type === 'representative_change' && event.state === 'effective',
  );
  if (change) {
    const { statement } = change;
    const isSigned = signaturesOn(state, change.id).some(({ signing, act }) =>
      isPartySigned(acts.sign(statement, signing), act),
    );
    return isSigned && statement.contractId === id ? signersAfter(statement) : [];
  }
  const version = state.versions.at(-1);
  const isSigned =
    version?.statement.contractId === id &&
    isPartySigned(acts.propose(version.statement), version.proposal);
  return isSigned ? version.statement.signers : [];
}

function establish(state: ContractState): Trust {
  const { id } = state.contract;
  const isPartySigned = partySignatureCheck(state);
  let signers: Capacity[] | undefined;
  let signerKeys: SignerKey[] | undefined;
  return {
    isPartySigned,
    isGenuine({ signer, signing, act }, statement) {
      signerKeys ??= pinnedKeys(state, isPartySigned);
      return (
        signerKeys.some((key) => key.email === signer.email && key.signingKey === act.signingKey) &&
        isAttestedOnce(acts.sign(statement, signing), act)
      );
    },
    isAdmitted({ email, role }) {
      if (role === 'court') {
        return activeGrants(state).some(
          (grant) =>
            grant.reviewerEmail === email && isPartySigned(acts.grant(id, grant), grant.act),
        );
      }
      signers ??= signersOnRecord(state, isPartySigned);
      return (
        signers.some((signer) => signer.email === email) ||
        isPartySigned(acts.admit(id, email), partyAt(state, email)?.admission)
      );
    },
    isPinned: (person) =>
      isPartySigned(
        acts.pin(id, { ...person, isReviewer: person.role === 'court' }),
        currentPin(state, person)?.act,
      ),
  };
}

const established = new WeakMap<ContractState, Trust>();

export function trustIn(state: ContractState): Trust {
  const trust = established.get(state) ?? establish(state);
  established.set(state, trust);
  return trust;
}
