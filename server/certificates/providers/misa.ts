import { html } from 'hono/html';
import { z } from 'zod';
import { ProviderError, type ProviderLogin } from '../provider';
import type { Adapter } from './adapter';
import {
  bytesField,
  captionOf,
  cut,
  encodeDigest,
  maxCertificates,
  messageField,
  wordField,
} from './fields';
import type { SettingsOf } from './settings';
import { failure, read, type Wire } from './wire';

const secondFactorNeeded = '122';

const faultSchema = z.object({ errorCode: wordField, userMsg: messageField, devMsg: messageField });
const loginFaultSchema = z.union([
  z.object({ status: faultSchema }).transform(({ status }) => status),
  faultSchema,
]);
const loginSchema = z.object({
  data: z.object({
    remoteSigningAccessToken: z.string().min(1),
    user: z.object({ id: z.string() }),
  }),
});
const certificatesSchema = z.array(
  z.object({
    keyAlias: z.string(),
    keyStatus: messageField,
    certStatus: messageField,
    certificate: bytesField,
    // MISA's spelling. The list opens with the signer's own certificate.
    certiticateChain: z.array(bytesField).nullish().catch(null),
  }),
);
const startedSchema = z.object({ transactionId: z.string() });
const statusSchema = z.object({
  status: wordField.refine(Boolean),
  errorDescription: messageField,
  signatures: z
    .array(z.object({ signature: bytesField }))
    .nullish()
    .catch(null),
});

interface Session {
  token: string;
  userId: string;
}

export function misaAdapter(settings: SettingsOf<'misa'>, wire: Wire): Adapter {
  const { url, clientId, clientKey, loginPrefix = '' } = settings;
  const client = { 'x-clientId': clientId, 'x-clientKey': clientKey };

  /** The refresh token is let go: it would outlive the signing by far. */
  async function logIn(
    { account: userName, password, code }: ProviderLogin,
    signal: AbortSignal,
  ): Promise<Session> {
    const base = `${url}${loginPrefix}/api/auth/api/v1/auth`;
    const { status, body } = await wire(
      code
        ? {
            url: `${base}/two-factor-auth`,
            // For this call alone, the guide names the headers without their prefix.
            headers: { ...client, clientId, clientKey },
            body: { userName, code, otpType: 0, remember: false },
            signal,
          }
        : { url: `${base}/login-api`, headers: client, body: { userName, password }, signal },
    );
    const login = loginSchema.safeParse(body).data?.data;
    if (login) return { token: login.remoteSigningAccessToken, userId: login.user.id };
    const { errorCode, userMsg, devMsg } = read(loginFaultSchema, body);
    if (errorCode === secondFactorNeeded) throw new ProviderError('code_needed', userMsg);
    throw failure(status, userMsg ?? devMsg, 'login_refused');
  }

  async function call(
    { token }: Session,
    path: string,
    signal: AbortSignal,
    body?: object,
  ): Promise<unknown> {
    const headers = { ...client, AuthorizationRM: `Bearer ${token}` };
    const reply = await wire({ url: `${url}/external/esrm/service${path}`, headers, body, signal });
    if (reply.status === 200) return reply.body;
    const { data: fault } = faultSchema.safeParse(reply.body);
    throw failure(reply.status, fault?.userMsg ?? fault?.devMsg ?? null);
  }

  return {
    accountKind: 'name',
    needsPassword: true,

    async listCertificates(login, signal) {
      const session = await logIn(login, signal);
      const entries = read(
        certificatesSchema,
        await call(session, '/general/api/v1/Certificates/by-userId', signal),
      );
      return {
        session: JSON.stringify(session),
        certificates: entries.slice(0, maxCertificates).map((entry) => ({
          keyId: entry.keyAlias,
          certificate: entry.certificate,
          chain: entry.certiticateChain?.slice(1) ?? [],
          scheme: 'rsa-pkcs1',
          objection:
            [entry.certStatus, entry.keyStatus].find(
              (status) => status && status.toUpperCase() !== 'ACTIVE',
            ) ?? null,
          secrets: [],
        })),
      };
    },

    async start(order, signal) {
      const session: Session = JSON.parse(order.session);
      const request = {
        // MISA's app reads this as HTML.
        DataToBeDisplayed: String(html`${captionOf(order)}`),
        UserId: session.userId,
        CertAlias: order.keyId,
        Documents: order.digests.map((digest, index) => ({
          DocumentId: `${order.id.replaceAll('-', '')}-${index + 1}`,
          DocumentName: cut(captionOf(order).replace(/[<>]/g, ' '), 100),
          FileToSign: encodeDigest(digest, settings.digestEncoding),
        })),
      };
      const { transactionId } = read(
        startedSchema,
        await call(session, '/signing/api/v1/Signing/hash', signal, request),
      );
      return { state: 'waiting', transaction: JSON.stringify({ session, transactionId }) };
    },

    async poll(transaction, signal) {
      const { session, transactionId }: { session: Session; transactionId: string } =
        JSON.parse(transaction);
      const path = `/signing/api/v1/Signing/status/${encodeURIComponent(transactionId)}`;
      const {
        status,
        errorDescription: message,
        signatures,
      } = read(statusSchema, await call(session, path, signal));
      if (status === 'PENDING') return { state: 'waiting', transaction };
      if (status === 'SUCCESS')
        return {
          state: 'signed',
          signatures: (signatures ?? []).map(({ signature }) => signature),
        };
      return { state: status === 'CANCELLED' ? 'refused' : 'failed', message };
    },
  };
}
