import { setTimeout as sleep } from 'node:timers/promises';
import type { certificateEndpoints, SigningRequest } from '@giaplai/core/certificates/endpoints';
import { digestsToSign, signedHashesOf } from '@giaplai/core/certificates/to-sign';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { HOUR, instant, MINUTE, SECOND } from '../clock';
import { defineJob, enqueue, type Job } from '../jobs/job';
import { refundAttempt, spendAttempt, type RateLimit } from '../http/rate-limit';
import type { Call } from '../http/route';
import { decryptAtRest, encryptAtRest } from '../secrets';
import type { Services } from '../services';
import { admitAttempt, admitSigner } from './admit';
import { completeRequest } from './complete';
import { startErrand } from './errands';
import { demandUsable, examine } from './examine';
import { ProviderError, type SigningProgress } from './provider';
import {
  openKey,
  providerNamed,
  providerTimeoutMs,
  providerWords,
  refusalFrom,
} from './remote-keys';
import { codesOf, findRequest, moveRequest, replaceRequest, titleOf, viewOf } from './requests';
import type { RequestRow } from './tables';

const POLL_DELAY_MS = 1.5 * SECOND;
const LONGEST_TURN_MS = 5 * MINUTE;
/** For a confirmation at the last second to be fetched and stored. */
const GRACE_MS = 20 * SECOND;

/** Anyone can type a company's tax code, and must not wear its key holder down with requests. */
const unsignedRequests: RateLimit = { name: 'unsigned-requests', attempts: 10, windowMs: HOUR };

async function follow(
  services: Services,
  request: RequestRow,
  ask: () => Promise<SigningProgress>,
): Promise<void> {
  const { id } = request;
  const move = (change: Partial<RequestRow>, db = services.db): Promise<RequestRow | undefined> =>
    moveRequest({ ...services, db }, id, ['awaiting_signature'], change);
  try {
    const progress = await ask();
    if (progress.state === 'signed') {
      await completeRequest(services, request, progress.signatures);
      return await refundAttempt(services, unsignedRequests, request.userId);
    }
    if (progress.state !== 'waiting') {
      const providerMessage = providerWords(progress.message);
      await move({ stage: progress.state, failure: 'provider_rejected', providerMessage });
      return;
    }
    const transaction = encryptAtRest(
      services.secret,
      `signing ${id}`,
      Buffer.from(progress.transaction),
    );
    await services.db.transaction().execute(async (trx) => {
      if (await move({ transaction }, trx))
        await enqueue(trx, pollProviderJob, { id }, { delayMs: POLL_DELAY_MS, urgent: true });
    });
  } catch (error) {
    const { code, details } = isRefusal(error) ? error : refusalFrom(error);
    await move({
      stage: 'failed',
      failure: code,
      providerMessage: details.providerMessage?.toString(),
    });
  }
}

/** The server does the asking, so the signature is stored even if the app has been closed. */
export const pollProviderJob: Job<{ id: string }> = defineJob(
  'poll-signing-provider',
  async (services, { id }) => {
    const request = await findRequest(services, { id });
    if (request?.stage !== 'awaiting_signature' || !request.transaction) {
      // It may hold the signer's token at the provider.
      await services.db
        .updateTable('signingRequests')
        .set({ transaction: null })
        .where('id', '=', id)
        .execute();
      return;
    }
    const transaction = decryptAtRest(
      services.secret,
      `signing ${id}`,
      request.transaction,
    ).toString();
    await follow(services, request, () =>
      providerNamed(services, request.providerId)
        .poll(transaction, AbortSignal.timeout(providerTimeoutMs))
        .catch((error: unknown) => {
          if (error instanceof ProviderError && error.kind === 'unreachable')
            return { state: 'waiting', transaction };
          throw error;
        }),
    );
  },
);

export async function startRemoteSigning(
  call: Call<typeof certificateEndpoints.signRemotely>,
): Promise<SigningRequest> {
  const { services, user, input } = call;
  const { statement, signature, earlierPdfSignatures, pin, otp } = input;
  const signatory = await admitSigner(call, input);
  const { providerId, session, keyId, scheme, certificate, chain, objection } = openKey(
    call,
    input.keyHandle,
  );
  const provider = providerNamed(services, providerId);
  const examination = await examine(services, signatory, { certificate, chain });
  demandUsable(examination, objection);
  await spendAttempt(services, unsignedRequests, user.id);

  const key = { certificate, chain, scheme, summary: examination.summary };
  const act = { signature, earlierPdfSignatures };
  const lifeMs = Math.min(provider.confirmSeconds * SECOND, LONGEST_TURN_MS) + GRACE_MS;
  const request = await services.db.transaction().execute(async (trx) => {
    await admitAttempt(services, trx, { ...signatory, key, act });
    return replaceRequest(trx, signatory, {
      providerId,
      providerName: provider.name,
      stage: 'awaiting_signature',
      expiresAt: instant(services.clock, lifeMs),
      key,
      act,
    });
  });

  const { id } = request;
  const order = {
    id,
    session,
    keyId,
    scheme,
    pin,
    otp,
    digests: digestsToSign({
      certificate: examination.certificate.der,
      ...signedHashesOf(statement, signature),
    }),
    title: `${user.fullName} - ${await titleOf(services, request)}`,
    checkCode: codesOf(services, id).checkCode,
  };
  const started = startErrand(services, lifeMs, (signal) =>
    follow(services, request, () => provider.start(order, signal)),
  );
  // Long enough to answer with an outright refusal, where the provider has one.
  await Promise.race([started, sleep(2 * SECOND, undefined, { ref: false })]);
  return viewOf(services, (await findRequest(services, { id })) ?? request);
}
