import { ProviderError, type SigningProgress } from '../provider';
import type { Adapter } from './adapter';

type Secrets = (string | undefined)[];

function hide(message: string | null, secrets: Secrets): string | null {
  return secrets.reduce(
    (text, secret) => (text && secret ? text.replaceAll(secret, '•••') : text),
    message,
  );
}

const rethrowWithout =
  (secrets: Secrets) =>
  (error: unknown): never => {
    throw error instanceof ProviderError
      ? new ProviderError(error.kind, hide(error.providerMessage, secrets))
      : error;
  };

function progressWithout(
  secrets: Secrets,
  pending: Promise<SigningProgress>,
): Promise<SigningProgress> {
  return pending.then(
    (progress) =>
      'message' in progress ? { ...progress, message: hide(progress.message, secrets) } : progress,
    rethrowWithout(secrets),
  );
}

/** A provider's message is shown and stored, and a careless one quotes the request in it. */
export function hideSecrets(adapter: Adapter, operatorSecret: string | undefined): Adapter {
  return {
    ...adapter,
    listCertificates: (login, signal) =>
      adapter
        .listCertificates(login, signal)
        .catch(rethrowWithout([operatorSecret, login.password, login.code])),
    start: (order, signal) =>
      progressWithout([operatorSecret, order.pin, order.otp], adapter.start(order, signal)),
    poll: (transaction, signal) =>
      progressWithout([operatorSecret], adapter.poll(transaction, signal)),
  };
}
