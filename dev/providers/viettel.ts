import { Hono } from 'hono';
import { z } from 'zod';
import type { Wallets } from '../certificates/wallets';
import { base64Digest, chainOf, sha256Oid, statusOf } from './formats';
import { accountIn, partner, tokenFor } from './logins';
import { signerApp } from './signer-app';

const displayText = z
  .base64()
  .max(99)
  .transform((text) => atob(text))
  .pipe(z.string().regex(/^[\w -]+$/));
const client = z.object({ client_id: z.string(), client_secret: z.string() });
const loginSchema = client.extend({ profile_id: z.literal(partner.profile), user_id: z.string() });
const listSchema = loginSchema.extend({ certificates: z.literal('chain') });
const signSchema = client
  .extend({
    credentialID: z.string(),
    numSignatures: z.int(),
    description: displayText,
    documents: z.array(z.object({ document_id: z.string(), document_name: displayText })),
    hash: z.array(base64Digest),
    hashAlgo: sha256Oid,
    signAlgo: z.literal('1.2.840.113549.1.1.1'),
    async: z.literal([1, 2]),
  })
  .refine(
    ({ numSignatures, hash, documents }) =>
      hash.length === numSignatures && documents.length === numSignatures,
  );

const statuses = { approve: '1', wait: '4000', time_out: '4001', refuse: '4002', fail: '4005' };

const fault = (error: string, error_description: string, status = 400): Response =>
  Response.json({ error, error_description }, { status });

/** Viettel MySign. */
export function viettelServer(wallets: Wallets): Hono {
  const heldBy: Wallets = (account) => wallets(account.replace(/^(CMT|MST)_/, ''));
  const app = new Hono().onError(() => fault('invalid_request', 'Invalid request'));

  app.post('/vtss/service/ras/v1/login', async ({ req }) => {
    const { client_id, client_secret, user_id } = loginSchema.parse(await req.json());
    if (client_id !== partner.id || client_secret !== partner.secret)
      return fault('86024', 'Client secret is invalid');
    if ((await heldBy(user_id)).length === 0) return fault('58008', 'Không tìm thấy thuê bao');
    return Response.json({
      access_token: tokenFor(user_id),
      token_type: 'Bearer',
      expires_in: '3600',
      refresh_token: '',
    });
  });

  app.use(async ({ req }, next) =>
    accountIn(req.header('Authorization'))
      ? next()
      : fault('invalid_token', 'The token has expired', 401),
  );

  app.post('/vtss/service/certificates/info', async ({ req }) => {
    const held = await heldBy(listSchema.parse(await req.json()).user_id);
    return Response.json(
      held.map((certificate) => ({
        credential_id: certificate.serial,
        key: { status: 'ENABLED', algo: ['1.2.840.113549.1.1.1'], len: 2048 },
        cert: { status: statusOf(certificate), certificates: chainOf(certificate) },
        authMode: 'implicit',
      })),
    );
  });

  app.post('/vtss/service/signHash', async ({ req }) => {
    const account = accountIn(req.header('Authorization')) ?? '';
    const { credentialID, description, hash } = signSchema.parse(await req.json());
    const certificate = (await heldBy(account)).find(({ serial }) => serial === credentialID);
    if (!certificate) return fault('invalid_request', 'Invalid parameter credentialID');
    const documents = hash.map((digest, index) => ({ id: String(index), digest }));
    return Response.json({
      transactionId: signerApp.ask({ account, certificate, caption: description, documents }),
    });
  });

  app.post('/vtss/service/requests/status', async ({ req }) => {
    const { transactionId } = await req.json();
    const request = signerApp.requests.get(transactionId);
    if (!request) return fault('58011', 'The request is no longer held');
    if (request.certificate.standing !== 'good') return Response.json({ status: '13004' });
    const { answer, signed } = signerApp.outcomeOf(transactionId);
    const signatures = signed.map(({ signature }) => signature.replace(/.{76}/g, '$&\r\n'));
    return Response.json({ status: statuses[answer], signatures });
  });

  return app;
}
