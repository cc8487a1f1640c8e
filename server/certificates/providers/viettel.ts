import { oids } from '@giaplai/core/certificates/oids';
import { withoutMarks } from '@giaplai/core/text/fold';
import { z } from 'zod';
import type { SigningProgress } from '../provider';
import { sha256Oid, type Adapter } from './adapter';
import {
  bytesField,
  captionOf,
  credentialFields,
  documentIdOf,
  encodeDigest,
  maxCertificates,
  messageField,
  oauthMessageIn,
  objectionTo,
  wordField,
} from './fields';
import type { SettingsOf } from './settings';
import { failure, read, type Reply, type Wire } from './wire';

const loginSchema = z.object({ access_token: z.string() });
const credentialsSchema = z.array(z.object({ credential_id: z.string(), ...credentialFields }));
const startedSchema = z.object({ transactionId: z.string() });
const statusSchema = z.object({
  status: wordField.refine(Boolean),
  message: messageField,
  signatures: z.array(bytesField).nullish(),
});

interface Session {
  account: string;
  token: string;
}

/** MySign takes base64 of at most 72 ASCII letters, digits, spaces, underscores and hyphens. */
function displayText(text: string): string {
  const plain = withoutMarks(text).replace(/[^\w-]+/g, ' ');
  return btoa(plain.slice(0, 72).trim());
}

function progressOf(body: unknown, transaction: string): SigningProgress {
  const { status, message, signatures } = read(statusSchema, body);
  switch (status) {
    case '1':
      return { state: 'signed', signatures: signatures ?? [] };
    case '4000':
    case '6000':
      return { state: 'waiting', transaction };
    case '4001':
      return { state: 'timed_out', message };
    case '4002':
      return { state: 'refused', message };
    default:
      return { state: 'failed', message: message ?? `${status}${meanings[status] ?? ''}` };
  }
}

/** A status may come with no words. These two are for the signer to put right. */
const meanings: Record<string, string> = {
  '4005': ': Tài khoản đã hết lượt ký / No signatures are left on the account',
  '13004': ': Chứng thư đã hết hạn hoặc bị thu hồi / The certificate has expired or been revoked',
};

export function viettelAdapter(settings: SettingsOf<'viettel'>, wire: Wire): Adapter {
  const base = `${settings.url}/vtss/service`;
  const client = { client_id: settings.clientId, client_secret: settings.clientSecret };
  const about = (account: string): object => ({
    ...client,
    profile_id: settings.profileId,
    user_id: account,
  });

  async function logIn(account: string, signal: AbortSignal): Promise<Session> {
    const { status, body } = await wire({
      url: `${base}/ras/v1/login`,
      body: about(account),
      signal,
    });
    const message = oauthMessageIn(body);
    if (status !== 200 || message) throw failure(status, message, 'login_refused');
    return { account, token: read(loginSchema, body).access_token };
  }

  async function call(
    session: Session,
    path: string,
    body: object,
    signal: AbortSignal,
  ): Promise<unknown> {
    const send = ({ token }: Session): Promise<Reply> =>
      wire({ url: base + path, headers: { Authorization: `Bearer ${token}` }, body, signal });
    let reply = await send(session);
    if (reply.status === 401) reply = await send(await logIn(session.account, signal));
    if (reply.status !== 200) throw failure(reply.status, oauthMessageIn(reply.body));
    return reply.body;
  }

  return {
    accountKind: 'name',
    needsPassword: false,

    async listCertificates({ account }, signal) {
      const session = await logIn(account, signal);
      const wanted = { ...about(account), certificates: 'chain', certInfo: true, authInfo: true };
      const credentials = read(
        credentialsSchema,
        await call(session, '/certificates/info', wanted, signal),
      );
      return {
        session: JSON.stringify(session),
        certificates: credentials.slice(0, maxCertificates).map((credential) => ({
          keyId: credential.credential_id,
          certificate: credential.cert.certificates[0],
          chain: credential.cert.certificates.slice(1),
          scheme: 'rsa-pkcs1',
          objection: objectionTo(credential),
          secrets: [],
        })),
      };
    },

    async start(order, signal) {
      const session: Session = JSON.parse(order.session);
      const caption = displayText(captionOf(order));
      const request = {
        ...client,
        credentialID: order.keyId,
        numSignatures: order.digests.length,
        description: caption,
        documents: order.digests.map((_, index) => ({
          document_id: documentIdOf(order, index),
          document_name: caption,
        })),
        hash: order.digests.map((digest) => encodeDigest(digest, 'base64')),
        hashAlgo: sha256Oid,
        signAlgo: oids.rsa,
        async: 2,
      };
      const { transactionId } = read(
        startedSchema,
        await call(session, '/signHash', request, signal),
      );
      return { state: 'waiting', transaction: JSON.stringify({ session, transactionId }) };
    },

    async poll(transaction, signal) {
      const { session, transactionId }: { session: Session; transactionId: string } =
        JSON.parse(transaction);
      return progressOf(
        await call(session, '/requests/status', { transactionId }, signal),
        transaction,
      );
    },
  };
}
