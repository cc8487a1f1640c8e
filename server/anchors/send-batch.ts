import type { Services } from '../services';
import { findOpenBatch, openBatch, recordTransaction, type OpenBatch } from './batches';
import type { SignedTransaction } from './chain';
import { findMined, transactionsOn } from './follow-batch';

/** The same transaction if it was dropped, a dearer one if it is stuck, a new one if its nonce is gone. */
async function renew(
  services: Services,
  batch: OpenBatch,
  nonce: number,
): Promise<SignedTransaction | null> {
  const { chain } = services;
  const earlier = transactionsOn(chain, batch).findLast((signed) => signed.nonce === nonce);
  // What used the nonce may be this very batch, mined a moment ago.
  if (!earlier && (await findMined(chain, batch))) return null;
  const signed = await chain.sign(batch.root, nonce, earlier);
  if (signed.txId !== earlier?.txId) await recordTransaction(services, batch, { ...signed, nonce });
  return signed;
}

/** Only what is committed is sent, so after a crash the server knows all that may be on the chain. */
export async function sendBatch(services: Services): Promise<void> {
  const nonce = await services.chain.nextNonce();
  const batch = await findOpenBatch(services.db);
  const signed = await (batch ? renew(services, batch, nonce) : openBatch(services, nonce));
  if (signed) await services.chain.send(signed);
}
