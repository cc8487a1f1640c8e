import { hash } from 'node:crypto';
import { isRefusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { applyCommand } from '../contracts/apply-command';
import { storeServerFile } from '../files/server-files';
import type { Services } from '../services';
import { admitAttempt, orderFor } from './admit';
import { makeEvidence } from './make-evidence';
import { moveRequest, signatoryOf } from './requests';
import type { RequestRow } from './tables';

async function storeSignature(
  services: Services,
  request: RequestRow,
  signatures: Uint8Array[],
): Promise<void> {
  const { id, statement, key, act } = request;
  refuseUnless(request.stage === 'awaiting_signature' && key && act, 'signing_request_over');
  const attempt = { ...(await signatoryOf(services, request)), key, act };
  const { file, timestampedAt } = await makeEvidence(services, attempt, signatures);

  await services.db.transaction().execute(async (trx) => {
    await admitAttempt(services, trx, attempt);
    const moved = await moveRequest({ ...services, db: trx }, id, ['awaiting_signature'], {
      stage: 'signed',
    });
    refuseUnless(moved, 'signing_request_over');
    const order = orderFor(attempt, {
      provider: request.providerName,
      timestampedAt,
      evidenceSha256: hash('sha256', file),
      evidenceSize: file.length,
      signatureBlobRef: await storeServerFile(services, trx, statement.contractId, file),
    });
    await applyCommand(services, order, trx);
  });
}

/** Ends a request either way. A refusal is kept for the signer's screen, and thrown. */
export async function completeRequest(
  services: Services,
  request: RequestRow,
  signatures: Uint8Array[],
): Promise<void> {
  try {
    await storeSignature(services, request, signatures);
  } catch (error) {
    if (isRefusal(error))
      await moveRequest(services, request.id, ['awaiting_signature'], {
        stage: 'failed',
        failure: error.code,
      });
    throw error;
  }
}
