import { randomUUID } from 'node:crypto';
import type { OutputOf } from '@giaplai/core/api/endpoint';
import {
  usbTokenProvider,
  type certificateEndpoints,
  type SigningRequest,
} from '@giaplai/core/certificates/endpoints';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { instant, MINUTE } from '../clock';
import { demandReader } from '../contracts/read';
import type { Call } from '../http/route';
import { admitAttempt, admitSigner } from './admit';
import { admissionHashOf } from './hand-off';
import { codesOf, findRequest, moveRequest, replaceRequest, viewOf } from './requests';
import type { RequestRow } from './tables';

type Endpoints = typeof certificateEndpoints;
type CallWith<Input> = Pick<Call, 'services' | 'user'> & { input: Input };

const CODE_MS = 5 * MINUTE;
const PIN_MS = 3 * MINUTE;

async function latestOf({
  services,
  user,
  input: { contractId },
}: CallWith<{ contractId: string }>): Promise<RequestRow | undefined> {
  await demandReader(services, user, contractId);
  return findRequest(services, { contractId, userId: user.id });
}

async function namedRequest(
  call: CallWith<{ contractId: string; requestId: string }>,
): Promise<RequestRow> {
  const request = await latestOf(call);
  refuseUnless(request?.id === call.input.requestId, 'signing_request_over');
  return request;
}

export async function showLatestRequest(
  call: Call<Endpoints['latestRequest']>,
): Promise<OutputOf<Endpoints['latestRequest']>> {
  const request = await latestOf(call);
  return { request: request ? viewOf(call.services, request) : null };
}

export async function startHandOff(call: Call<Endpoints['handOff']>): Promise<SigningRequest> {
  const { services } = call;
  const id = randomUUID();
  const request = await replaceRequest(services.db, await admitSigner(call, call.input), {
    id,
    providerName: usbTokenProvider,
    stage: 'awaiting_companion',
    expiresAt: instant(services.clock, CODE_MS),
    admissionHash: admissionHashOf(services, { code: codesOf(services, id).code }),
  });
  return viewOf(services, request);
}

export async function confirmHandOff(call: Call<Endpoints['confirm']>): Promise<SigningRequest> {
  const { services, input } = call;
  const request = await namedRequest(call);
  const { id, key, stage } = request;
  if (stage !== 'awaiting_act' || !key) return viewOf(services, request);
  const signatory = await admitSigner(call, request);
  const act = { signature: input.signature, earlierPdfSignatures: input.earlierPdfSignatures };
  const moved = await services.db.transaction().execute(async (trx) => {
    await admitAttempt(services, trx, { ...signatory, key, act });
    return moveRequest({ ...services, db: trx }, id, ['awaiting_act'], {
      stage: 'awaiting_signature',
      expiresAt: instant(services.clock, PIN_MS),
      act,
    });
  });
  return viewOf(services, moved ?? (await namedRequest(call)));
}

export async function cancelRequest(call: Call<Endpoints['cancel']>): Promise<SigningRequest> {
  const { id } = await namedRequest(call);
  await call.services.db
    .updateTable('signingRequests')
    .set({ stage: 'cancelled', act: null, transaction: null })
    .where('id', '=', id)
    .where('stage', '<>', 'signed')
    .execute();
  return viewOf(call.services, await namedRequest(call));
}
