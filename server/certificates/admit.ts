import type { CertificateAct } from '@giaplai/core/certificates/endpoints';
import { pdfSignaturesOn, takesPdfSignature } from '@giaplai/core/certificates/pades';
import { certificateDescriptionSchema } from '@giaplai/core/certificates/summary';
import { personOf, statementOf } from '@giaplai/core/contracts/lookups';
import type { CertificateDetails } from '@giaplai/core/contracts/records/signature';
import type { Statement } from '@giaplai/core/contracts/statements';
import { isSameJson } from '@giaplai/core/crypto/canonical';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { HOUR, instant } from '../clock';
import { prepareCommand, type Order } from '../contracts/apply-command';
import type { Database } from '../database/connect';
import { spendAttempt, type RateLimit } from '../http/rate-limit';
import type { Call } from '../http/route';
import { actorOn } from '../organisations/membership';
import type { Services } from '../services';
import { demandSignable, readToSign } from '../signing/signable';
import type { Signatory } from './examine';
import type { ChosenKey } from './tables';

/** Each step may call a provider or a CA, or try a password there. */
export const certificateSteps: RateLimit = {
  name: 'certificate-steps',
  attempts: 240,
  windowMs: HOUR,
};

export interface Attempt extends Signatory {
  key: ChosenKey;
  act: CertificateAct;
}

/** What is known of a signature only once it has been made and its evidence stored. */
export interface Outcome extends Pick<
  CertificateDetails,
  'provider' | 'timestampedAt' | 'evidenceSha256' | 'evidenceSize'
> {
  signatureBlobRef: string;
}

const notYetMade: Outcome = {
  provider: '',
  timestampedAt: null,
  evidenceSha256: '',
  evidenceSize: 0,
  signatureBlobRef: '',
};

export async function admitSigner(
  { services, user }: Pick<Call, 'services' | 'user'>,
  { contractId, statement }: { contractId: string; statement: Statement },
): Promise<Signatory> {
  await readToSign({ services, user }, { contractId, statement });
  await spendAttempt(services, certificateSteps, user.id);
  return { user, statement };
}

export function orderFor(
  { user, statement, key, act }: Attempt,
  { signatureBlobRef, ...outcome }: Outcome,
): Order {
  const described = certificateDescriptionSchema.parse(key.summary);
  const certificate = { ...described, scheme: key.scheme, ...outcome };
  return {
    contractId: statement.contractId,
    actor: user,
    command: { ...act.signature, type: 'sign', signatureBlobRef, certificate },
  };
}

/**
 * Locks the contract, and refuses unless it would take this signature now. A PAdES signature
 * covers those before it, so a request that awaits one holds the turn until it ends.
 */
export async function admitAttempt(
  services: Services,
  trx: Database,
  attempt: Attempt,
): Promise<void> {
  const { user, statement, key, act } = attempt;
  const { signing } = act.signature;
  const { before, after } = await prepareCommand(services, orderFor(attempt, notYetMade), trx);
  refuseUnless(before, 'not_found');
  const actor = await actorOn(trx, before, user);
  demandSignable({ state: before, actor, now: services.clock.now() }, statement);
  refuseUnless(
    isSameJson(statementOf(after, act.signature), statement) &&
      signing.method === 'certificate' &&
      signing.certificateSha256 === key.summary.sha256 &&
      (signing.pdf !== null) === takesPdfSignature(statement),
    'invalid_input',
  );
  if (!signing.pdf) return;

  const signedSoFar = pdfSignaturesOn(before, statement.versionId).length;
  refuseUnless(signedSoFar === act.earlierPdfSignatures, 'signed_pdf_changed');
  const waiting = await trx
    .selectFrom('signingRequests')
    .select(['userId', 'statement'])
    .where('contractId', '=', statement.contractId)
    .where('userId', '<>', user.id)
    .where('stage', '=', 'awaiting_signature')
    .where('expiresAt', '>', instant(services.clock))
    .execute();
  const holder = waiting.find((other) => isSameJson(other.statement, statement));
  if (holder)
    throw new Refusal('signing_turn_taken', {
      name: personOf(before, holder.userId)?.fullName ?? '',
    });
}
