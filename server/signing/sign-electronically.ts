import { hasSigned, statementOf, subjectIdOf } from '@giaplai/core/contracts/lookups';
import { stateSeenBy } from '@giaplai/core/contracts/readers';
import type { ContractState } from '@giaplai/core/contracts/state';
import { isRefusal } from '@giaplai/core/errors/refusal';
import type { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { prepareCommand, type Order } from '../contracts/apply-command';
import { refundAttempt } from '../http/rate-limit';
import type { Call } from '../http/route';
import { spendCode, unusedCodes } from './codes';

/** The rules are asked first, so neither their refusal nor a repeat costs the code or an attempt. */
export async function signElectronically({
  services,
  user,
  input: { contractId, drawingRef, code, ...signature },
}: Call<typeof signingEndpoints.signElectronically>): Promise<ContractState> {
  const order: Order = {
    contractId,
    actor: user,
    command: { ...signature, type: 'sign', signatureBlobRef: drawingRef, certificate: null },
  };
  const outcome = await services.db.transaction().execute(async (trx) => {
    const { before, after, store } = await prepareCommand(services, order, trx);
    const isRepeat = before && hasSigned(before, user.id, subjectIdOf(signature));
    if (isRepeat) return before;

    const statement = statementOf(after, signature);
    const refusal = await spendCode(services, trx, { userId: user.id, statement, code });
    if (refusal) return refusal;
    await refundAttempt({ ...services, db: trx }, unusedCodes, user.id);
    await store();
    return after;
  });
  if (isRefusal(outcome)) throw outcome;
  return stateSeenBy(outcome, user);
}
