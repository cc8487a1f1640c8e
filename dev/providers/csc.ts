import { Hono } from 'hono';
import { z } from 'zod';
import type { TestCertificate } from '../certificates/authority';
import type { Wallets } from '../certificates/wallets';
import { base64, base64Digest, chainOf, sha256Oid, standingWords, statusOf } from './formats';
import { accountIn, partner, signerSecrets, tokenFor } from './logins';
import { signerApp } from './signer-app';

interface CscOptions {
  /** The signer types a PIN and a code, in place of confirming in an app. */
  typedSecrets?: boolean;
  pssOnly?: boolean;
}

const hashing = z.object({
  credentialID: z.string(),
  hashes: z.array(base64Digest),
  hashAlgorithmOID: sha256Oid,
});
const authoriseSchema = hashing
  .extend({
    numSignatures: z.int(),
    authData: z.array(z.object({ id: z.string(), value: z.string().optional() })),
    description: z.string().max(500),
  })
  .refine(({ numSignatures, hashes }) => numSignatures === hashes.length);
const signSchema = hashing.extend({
  SAD: z.string(),
  signAlgo: z.string(),
  signAlgoParams: z.base64().optional(),
});

const typedFactors = [
  { type: 'Password', id: 'PIN', value: signerSecrets.pin },
  { type: 'ChallengeResponse', id: 'OTP', value: signerSecrets.otp },
];
const appFactors = [{ type: 'PasswordOOB', id: 'APP', value: undefined }];

const fault = (error_description: string, error = 'invalid_request', status = 400): Response =>
  Response.json({ error, error_description }, { status });

function authorisation(handle: string): Response {
  switch (signerApp.outcomeOf(handle).answer) {
    case 'approve':
      return Response.json({ SAD: handle, expiresIn: 300 });
    case 'wait':
      return Response.json({ handle }, { status: 202 });
    case 'refuse':
      return fault('Người dùng từ chối ký', 'access_denied');
    case 'time_out':
      return fault('Hết thời gian xác nhận');
    case 'fail':
      return fault('Chứng thư số đã hết lượt ký');
  }
}

/** Cloud Signature Consortium API 2.0. */
export function cscServer(wallets: Wallets, { typedSecrets, pssOnly }: CscOptions = {}): Hono {
  const app = new Hono().onError(() => fault('Invalid parameter'));
  const factors = typedSecrets ? typedFactors : appFactors;
  const rsa = pssOnly ? '1.2.840.113549.1.1.10' : '1.2.840.113549.1.1.1';
  const algorithmOf = ({ privateKey }: TestCertificate): string =>
    privateKey.asymmetricKeyType === 'ec' ? '1.2.840.10045.4.3.2' : rsa;

  async function find(
    credentialID: string,
  ): Promise<{ account: string; certificate: TestCertificate }> {
    const [wanted, account = ''] = credentialID.split('/');
    const certificate = (await wallets(account)).find(({ serial }) => serial === wanted);
    if (!certificate) throw new Error('No such credential');
    return { account, certificate };
  }

  app.post('/oauth2/token', async ({ req }) => {
    const { grant_type, client_id, client_secret } = await req.parseBody();
    const isPartner =
      grant_type === 'client_credentials' &&
      client_id === partner.id &&
      client_secret === partner.secret;
    return isPartner
      ? Response.json({ access_token: tokenFor(partner.id), token_type: 'Bearer' })
      : fault('Unknown client', 'invalid_client');
  });

  app.post('/csc/v2/auth/login', async ({ req }) => {
    const basic = req.header('Authorization')?.replace(/^Basic /, '') ?? '';
    const [account = '', password] = Buffer.from(basic, 'base64').toString().split(':');
    if ((await wallets(account)).length === 0)
      return fault('Không tìm thấy thuê bao', 'authentication_error');
    if (password !== signerSecrets.password)
      return fault('Mật khẩu không đúng', 'authentication_error');
    return Response.json({ access_token: tokenFor(account), expires_in: 3600 });
  });

  app.use(async ({ req }, next) =>
    accountIn(req.header('Authorization'))
      ? next()
      : fault('The token has expired', 'expired_token', 401),
  );

  app.post('/csc/v2/credentials/list', async ({ req }) => {
    const caller = accountIn(req.header('Authorization'));
    const { userID } = await req.json();
    if ((caller === partner.id) !== Boolean(userID)) return fault('Invalid parameter userID');
    const account = userID ?? caller;
    return Response.json({
      credentialIDs: (await wallets(account)).map(({ serial }) => `${serial}/${account}`),
    });
  });

  app.post('/csc/v2/credentials/info', async ({ req }) => {
    const { certificate } = await find((await req.json()).credentialID);
    return Response.json({
      key: { status: 'enabled', algo: [algorithmOf(certificate)] },
      cert: { status: statusOf(certificate), certificates: chainOf(certificate) },
      auth: { mode: 'explicit', objects: factors.map(({ type, id }) => ({ type, id })) },
      SCAL: '2',
      multisign: 5,
    });
  });

  app.post('/csc/v2/credentials/getChallenge', async ({ req }) =>
    (await req.json()).authObjectID === 'OTP'
      ? new Response(null, { status: 204 })
      : fault('Invalid parameter authObjectID'),
  );

  app.post('/csc/v2/credentials/authorize', async ({ req }) => {
    const { credentialID, hashes, authData, description } = authoriseSchema.parse(await req.json());
    const { account, certificate } = await find(credentialID);
    if (certificate.standing !== 'good') return fault(standingWords[certificate.standing]);
    if (
      !factors.every(({ id, value }) =>
        authData.some((given) => given.id === id && given.value === value),
      )
    ) {
      return fault('Mã PIN hoặc OTP không đúng', 'invalid_authentication_data');
    }
    const documents = hashes.map((digest) => ({ id: base64(digest), digest }));
    const handle = signerApp.ask({
      account,
      certificate,
      scheme: pssOnly ? 'rsa-pss' : undefined,
      caption: description,
      documents,
    });
    if (!typedSecrets) return Response.json({ handle }, { status: 202 });
    await signerApp.finalOutcomeOf(handle, req.raw.signal);
    return authorisation(handle);
  });

  app.post('/csc/v2/credentials/authorizeCheck', async ({ req }) =>
    authorisation((await req.json()).handle),
  );

  app.post('/csc/v2/signatures/signHash', async ({ req }) => {
    const { credentialID, SAD, hashes, signAlgo, signAlgoParams } = signSchema.parse(
      await req.json(),
    );
    const { certificate } = await find(credentialID);
    if (signAlgo !== algorithmOf(certificate) || (pssOnly && !signAlgoParams))
      return fault('Invalid parameter signAlgo');
    const { signed } = signerApp.outcomeOf(SAD);
    const signatures = hashes.map(
      (digest) => signed.find(({ id }) => id === base64(digest))?.signature,
    );
    return signatures.every(Boolean)
      ? Response.json({ signatures })
      : fault('Invalid parameter SAD');
  });

  return app;
}
