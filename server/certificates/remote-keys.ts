import type { OutputOf } from '@giaplai/core/api/endpoint';
import type { certificateEndpoints } from '@giaplai/core/certificates/endpoints';
import { ifReadable } from '@giaplai/core/certificates/der';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { tidyLine } from '@giaplai/core/fields';
import { HOUR, instant, MINUTE, SECOND } from '../clock';
import { refundAttempt, spendAttempt, type RateLimit } from '../http/rate-limit';
import type { Call } from '../http/route';
import { decryptAtRest, encryptAtRest } from '../secrets';
import type { Services } from '../services';
import { admitSigner, certificateSteps } from './admit';
import { examine, nullIfUnreadable, type OfferedCertificate } from './examine';
import { ProviderError, type ProviderCertificate, type SigningProvider } from './provider';

type Endpoints = typeof certificateEndpoints;

export const providerTimeoutMs = 10 * SECOND;
const KEY_HANDLE_MS = 15 * MINUTE;

/** Our partner account must not serve for guessing passwords, or for finding who has an account. */
const fruitlessLogins: RateLimit = { name: 'provider-logins', attempts: 10, windowMs: HOUR };

interface RemoteKey
  extends OfferedCertificate, Pick<ProviderCertificate, 'keyId' | 'scheme' | 'objection'> {
  providerId: string;
  session: string;
  expiresAt: string;
}

/** A provider's own words, cut only where they would not fit a screen or a column. */
export const providerWords = (message: string | null): string | null =>
  tidyLine(message?.slice(0, 1000) ?? '') || null;

export function refusalFrom(error: unknown): Refusal {
  if (!(error instanceof ProviderError)) throw error;
  const providerMessage = providerWords(error.providerMessage);
  return new Refusal(`provider_${error.kind}`, providerMessage ? { providerMessage } : {});
}

const refuseFor = (error: unknown): Promise<never> => Promise.reject(refusalFrom(error));

export function providerNamed({ signingProviders }: Services, id: string | null): SigningProvider {
  const provider = signingProviders.find((candidate) => candidate.id === id);
  refuseUnless(provider, 'provider_unreachable');
  return provider;
}

function sealKey({ services, user }: Pick<Call, 'services' | 'user'>, key: RemoteKey): string {
  return encryptAtRest(
    services.secret,
    `remote-key ${user.id}`,
    Buffer.from(JSON.stringify(key)),
  ).toString('base64');
}

export function openKey(
  { services, user }: Pick<Call, 'services' | 'user'>,
  handle: string,
): RemoteKey {
  const key = ifReadable((): RemoteKey =>
    JSON.parse(
      decryptAtRest(
        services.secret,
        `remote-key ${user.id}`,
        Buffer.from(handle, 'base64'),
      ).toString(),
    ),
  );
  refuseUnless(key && key.expiresAt > instant(services.clock), 'provider_login_expired');
  return key;
}

/** Some providers list anyone's certificates for an ID number, so only the signer's own are shown. */
export async function findRemoteCertificates(
  call: Call<Endpoints['find']>,
): Promise<OutputOf<Endpoints['find']>> {
  const { services, user, input } = call;
  const { providerId, account, password, code } = input;
  const signatory = await admitSigner(call, input);
  await spendAttempt(services, fruitlessLogins, user.id);
  const { session, certificates } = await providerNamed(services, providerId)
    .listCertificates({ account, password, code }, AbortSignal.timeout(providerTimeoutMs))
    .catch(refuseFor);

  const expiresAt = instant(services.clock, KEY_HANDLE_MS);
  const inBase64 = (der: Uint8Array): string => Buffer.from(der).toString('base64');
  const examined = await Promise.all(
    certificates.map(async ({ keyId, scheme, secrets, ...held }) => {
      const offered = { certificate: inBase64(held.certificate), chain: held.chain.map(inBase64) };
      const found = await examine(services, signatory, offered).catch(nullIfUnreadable);
      if (!found) return [];
      const objection = providerWords(held.objection);
      const keyHandle = sealKey(call, {
        ...offered,
        keyId,
        scheme,
        objection,
        providerId,
        session,
        expiresAt,
      });
      return { ...found.summary, keyHandle, secrets, providerMessage: objection };
    }),
  );
  const readable = examined.flat();
  const own = readable.filter(({ isOwn }) => isOwn);
  refuseUnless(own.length > 0 || readable.length === 0, 'certificate_not_yours');
  if (own.length > 0) await refundAttempt(services, fruitlessLogins, user.id);
  return { certificates: own };
}

export async function sendProviderOtp(
  call: Call<Endpoints['sendOtp']>,
): Promise<OutputOf<Endpoints['sendOtp']>> {
  const { providerId, session, keyId } = openKey(call, call.input.keyHandle);
  await spendAttempt(call.services, certificateSteps, call.user.id);
  await providerNamed(call.services, providerId)
    .sendOtp?.({ session, keyId }, AbortSignal.timeout(providerTimeoutMs))
    .catch(refuseFor);
  return {};
}
