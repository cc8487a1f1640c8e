import { randomUUID } from 'node:crypto';
import type {
  ProviderLogin,
  SigningOrder,
  SigningProvider,
} from '@giaplai/server/certificates/provider';
import { listen } from '@giaplai/server/http/listen';
import { getRequestListener } from '@hono/node-server';
import { afterAll } from 'vitest';
import { sha256 } from '../../../dev/certificates/keys';
import { signerSecrets } from '../../../dev/providers/logins';

export const account = '001190012345';
export const login: ProviderLogin = { account, password: signerSecrets.password };
export const documents = [Buffer.from('the body'), Buffer.from('the PDF')];
export const { signal } = new AbortController();

export async function serve(answer: (request: Request) => Response | Promise<Response>) {
  const { socket, port } = await listen('127.0.0.1', 0);
  socket.on('request', getRequestListener(answer));
  afterAll(() => void socket.close().closeAllConnections());
  return `http://127.0.0.1:${port}`;
}

export async function orderFor(
  provider: SigningProvider,
  index = 0,
  more: Partial<SigningOrder> = {},
) {
  const { session, certificates } = await provider.listCertificates(login, signal);
  const { keyId, scheme } = certificates[index]!;
  const { pin, otp } = signerSecrets;
  const digests = documents.map((document) => sha256(document));
  return {
    id: randomUUID(),
    session,
    keyId,
    scheme,
    digests,
    title: 'Hợp đồng',
    checkCode: '4821',
    pin,
    otp,
    ...more,
  };
}

/** A thrown `ProviderError` is given as a state too, so that one table covers every ending. */
export async function endingOf(provider: SigningProvider, order: SigningOrder) {
  try {
    const started = await provider.start(order, signal);
    return started.state === 'waiting' ? await provider.poll(started.transaction, signal) : started;
  } catch (error) {
    if (error.name !== 'ProviderError') throw error;
    return { state: error.kind, message: error.providerMessage };
  }
}
