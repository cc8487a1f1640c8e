import { Hono } from 'hono';
import { z } from 'zod';
import type { Wallets } from '../certificates/wallets';
import { base64, base64Digest, chainOf, standingWords } from './formats';
import { accountIn, partner, signerSecrets, tokenFor } from './logins';
import { signerApp } from './signer-app';

/** An account typed with this ending has two-factor login. */
export const twoFactorSuffix = '+2fa';

const loginSchema = z.object({ userName: z.string(), password: z.string() });
const codeSchema = z.object({
  userName: z.string(),
  code: z.string(),
  otpType: z.literal([0, 1]),
  remember: z.boolean(),
});
const signSchema = z.object({
  DataToBeDisplayed: z.string(),
  UserId: z.string(),
  CertAlias: z.string(),
  Documents: z.array(
    z.object({
      DocumentId: z.string().max(36),
      DocumentName: z.string().max(100),
      FileToSign: base64Digest,
    }),
  ),
});

const endings = {
  approve: { status: 'SUCCESS' },
  wait: { status: 'PENDING' },
  refuse: { status: 'CANCELLED', errorDescription: 'Người dùng từ chối ký' },
  time_out: { status: 'FAILED', errorDescription: 'Hết thời gian xác nhận' },
  fail: { status: 'FAILED', errorDescription: 'Chứng thư số đã hết lượt ký' },
};

const fault = (status: number, userMsg: string): Response =>
  Response.json(
    { error: true, errorCode: String(status), devMsg: 'Request failed', userMsg },
    { status },
  );
const loginFault = (errorCode: number, userMsg: string): Response =>
  Response.json({ status: { code: 400, error: true, errorCode, userMsg }, data: null });

function loggedIn(userName: string): Response {
  const id = userName.replace(twoFactorSuffix, '');
  return Response.json({
    status: { code: 200, error: false, errorCode: 0 },
    data: {
      accessToken: 'not for signing',
      remoteSigningAccessToken: tokenFor(id),
      refreshToken: 'long-lived',
      user: { id },
    },
  });
}

/** MISA eSign. */
export function misaServer(wallets: Wallets): Hono {
  const app = new Hono().onError(() => fault(400, 'Dữ liệu không hợp lệ'));

  app.use(async ({ req }, next) => {
    const prefix = req.path.endsWith('/two-factor-auth') ? '' : 'x-';
    const isPartner =
      req.header(`${prefix}clientId`) === partner.id &&
      req.header(`${prefix}clientKey`) === partner.secret;
    return isPartner ? next() : fault(401, 'Ứng dụng chưa được cấp phép');
  });

  app.post('/api/auth/api/v1/auth/login-api', async ({ req }) => {
    const { userName, password } = loginSchema.parse(await req.json());
    if ((await wallets(userName.replace(twoFactorSuffix, ''))).length === 0)
      return loginFault(1, 'Không tìm thấy thuê bao');
    if (password !== signerSecrets.password) return loginFault(1, 'Mật khẩu không đúng');
    return userName.endsWith(twoFactorSuffix)
      ? loginFault(122, 'Vui lòng nhập mã xác thực')
      : loggedIn(userName);
  });

  app.post('/api/auth/api/v1/auth/two-factor-auth', async ({ req }) => {
    const { userName, code } = codeSchema.parse(await req.json());
    return code === signerSecrets.otp
      ? loggedIn(userName)
      : loginFault(1, 'Mã xác thực không đúng');
  });

  app.use(async ({ req }, next) =>
    accountIn(req.header('AuthorizationRM')) ? next() : fault(401, 'Phiên đã hết hạn'),
  );

  app.get('/external/esrm/service/general/api/v1/Certificates/by-userId', async ({ req }) => {
    const userId = accountIn(req.header('AuthorizationRM')) ?? '';
    return Response.json(
      (await wallets(userId)).map((certificate) => ({
        userId,
        keyAlias: certificate.serial,
        keyStatus: 'ACTIVE',
        certStatus: certificate.standing === 'good' ? 'ACTIVE' : 'INACTIVE',
        certificate: base64(certificate.der),
        certiticateChain: chainOf(certificate),
      })),
    );
  });

  app.post('/external/esrm/service/signing/api/v1/Signing/hash', async ({ req }) => {
    const {
      UserId: account,
      CertAlias,
      DataToBeDisplayed: caption,
      Documents,
    } = signSchema.parse(await req.json());
    const certificate = (await wallets(account)).find(({ serial }) => serial === CertAlias);
    if (!certificate) return fault(400, 'Không tìm thấy chứng thư số');
    if (certificate.standing !== 'good') return fault(400, standingWords[certificate.standing]);
    const documents = Documents.map(({ DocumentId, FileToSign }) => ({
      id: DocumentId,
      digest: FileToSign,
    }));
    return Response.json({
      transactionId: signerApp.ask({ account, certificate, caption, documents }),
    });
  });

  app.get('/external/esrm/service/signing/api/v1/Signing/status/:id', ({ req }) => {
    const { answer, signed } = signerApp.outcomeOf(req.param('id'));
    const signatures = signed.map(({ id, signature }) => ({ documentId: id, signature }));
    return Response.json({ ...endings[answer], transactionId: req.param('id'), signatures });
  });

  return app;
}
