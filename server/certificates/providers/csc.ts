import { z } from 'zod';
import type { ProviderLogin, SigningProgress } from '../provider';
import { sha256Oid, type Adapter } from './adapter';
import { offerCredential, type CscKey } from './csc-credential';
import { bytesField, captionOf, encodeDigest, maxCertificates, oauthMessageIn } from './fields';
import type { SettingsOf } from './settings';
import { failure, read, type Reply, type Wire } from './wire';

const tokenSchema = z.object({ access_token: z.string() });
const listSchema = z.object({ credentialIDs: z.array(z.string()) });
const pendingSchema = z.object({ handle: z.string() });
const declinedSchema = z.object({ error: z.literal('access_denied') });
const authorisedSchema = z.object({ SAD: z.string() });
const signedSchema = z.object({ signatures: z.array(bytesField) });

interface Signing {
  token: string;
  key: CscKey;
  hashes: string[];
}

function bodyOf({ status, body }: Reply): unknown {
  if (status >= 300) throw failure(status, oauthMessageIn(body));
  return body;
}

/** Cloud Signature Consortium API 2.0, for keys with explicit authorisation. */
export function cscAdapter({ url, oauth }: SettingsOf<'csc'>, wire: Wire): Adapter {
  const hashAlgorithmOID = sha256Oid;
  const call = (token: string, method: string, body: object, signal: AbortSignal): Promise<Reply> =>
    wire({
      url: `${url}/${method}`,
      headers: { Authorization: `Bearer ${token}` },
      body,
      waitsForSigner: method === 'credentials/authorize',
      signal,
    });

  async function logIn(
    { account, password = '' }: ProviderLogin,
    signal: AbortSignal,
  ): Promise<string> {
    const { status, body } = await wire(
      oauth
        ? {
            url: oauth.tokenUrl,
            body: new URLSearchParams({
              grant_type: 'client_credentials',
              client_id: oauth.clientId,
              client_secret: oauth.clientSecret,
            }),
            signal,
          }
        : {
            url: `${url}/auth/login`,
            headers: {
              Authorization: `Basic ${Buffer.from(`${account}:${password}`).toString('base64')}`,
            },
            body: { rememberMe: false },
            signal,
          },
    );
    if (status !== 200)
      throw failure(status, oauthMessageIn(body), oauth ? 'rejected' : 'login_refused');
    return read(tokenSchema, body).access_token;
  }

  async function signIfAuthorised(
    reply: Reply,
    signing: Signing,
    signal: AbortSignal,
  ): Promise<SigningProgress> {
    if (reply.status === 202) {
      return {
        state: 'waiting',
        transaction: JSON.stringify({ signing, ...read(pendingSchema, reply.body) }),
      };
    }
    if (declinedSchema.safeParse(reply.body).success)
      return { state: 'refused', message: oauthMessageIn(reply.body) };

    const { SAD } = read(authorisedSchema, bodyOf(reply));
    const { token, key, hashes } = signing;
    const request = {
      credentialID: key.credentialID,
      SAD,
      hashes,
      hashAlgorithmOID,
      ...key.algorithm,
    };
    const signed = await call(token, 'signatures/signHash', request, signal);
    return { state: 'signed', ...read(signedSchema, bodyOf(signed)) };
  }

  return {
    accountKind: 'name',
    needsPassword: !oauth,

    async listCertificates(login, signal) {
      const token = await logIn(login, signal);
      // A signer's own token already says whose keys are meant, and must not name a user.
      const list = await call(
        token,
        'credentials/list',
        oauth ? { userID: login.account } : {},
        signal,
      );
      const { credentialIDs } = read(listSchema, bodyOf(list));
      const offers = await Promise.all(
        credentialIDs.slice(0, maxCertificates).map(async (credentialID) => {
          const wanted = { credentialID, certificates: 'chain', certInfo: true, authInfo: true };
          return offerCredential(
            credentialID,
            bodyOf(await call(token, 'credentials/info', wanted, signal)),
            !oauth,
          );
        }),
      );
      return { session: token, certificates: offers.filter((offer) => offer !== null) };
    },

    async sendOtp({ session, keyId }, signal) {
      const { credentialID, factors }: CscKey = JSON.parse(keyId);
      for (const { id } of factors.filter(({ needsChallenge }) => needsChallenge)) {
        bodyOf(
          await call(
            session,
            'credentials/getChallenge',
            { credentialID, authObjectID: id },
            signal,
          ),
        );
      }
    },

    async start(order, signal) {
      const key: CscKey = JSON.parse(order.keyId);
      const hashes = order.digests.map((digest) => encodeDigest(digest, 'base64'));
      const request = {
        credentialID: key.credentialID,
        numSignatures: hashes.length,
        hashes,
        hashAlgorithmOID,
        authData: key.factors.map(({ id, secret }) =>
          secret ? { id, value: order[secret] } : { id },
        ),
        description: captionOf(order),
      };
      const reply = await call(order.session, 'credentials/authorize', request, signal);
      return signIfAuthorised(reply, { token: order.session, key, hashes }, signal);
    },

    async poll(transaction, signal) {
      const { signing, handle }: { signing: Signing; handle: string } = JSON.parse(transaction);
      const reply = await call(signing.token, 'credentials/authorizeCheck', { handle }, signal);
      return signIfAuthorised(reply, signing, signal);
    },
  };
}
