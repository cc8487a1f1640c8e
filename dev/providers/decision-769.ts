import { Hono } from 'hono';
import { z } from 'zod';
import type { Wallets } from '../certificates/wallets';
import { base64Digest, chainOf, hexDigest, standingWords } from './formats';
import { partner } from './logins';
import { signerApp } from './signer-app';

export const gatewayCaName = 'GIAPLAI-CA';

const caller = z.object({ sp_id: z.string(), sp_password: z.string(), user_id: z.string() });
const options = z.object({ file_type: z.string(), sign_type: z.literal('hash') });
const signing = { serial_number: z.string(), transaction_desc: z.string().default('') };

const direct = caller.extend({ transaction_id: z.string() });
const relayed = caller.extend({ ca_name: z.literal(gatewayCaName) });
const dialects = {
  direct: {
    call: direct,
    sign: direct.extend({
      ...signing,
      time_stamp: z.string(),
      sign_files: z.array(
        z.object({ doc_id: z.string(), data_to_be_signed: hexDigest, file_options: options }),
      ),
    }),
  },
  gateway: {
    call: relayed,
    sign: relayed.extend({
      ...signing,
      sign_files: z.array(options.extend({ doc_id: z.string(), data_to_be_signed: base64Digest })),
    }),
  },
};

const endings = {
  refuse: [400, 'User rejected the request'],
  time_out: [400, 'Transaction timeout'],
  wait: [400, 'Transaction timeout'],
  fail: [403, 'Chứng thư số đã hết lượt ký'],
} as const;

const fault = (code: number, message: string): Response =>
  Response.json({ code, message }, { status: code });
const success = (data: object): Response =>
  Response.json({ status_code: 200, message: 'Success', data });

/** Signing holds its answer until the signer's. The gateway's replies are not public, so it gives a CA's. */
export function decision769Server(wallets: Wallets, dialect: keyof typeof dialects): Hono {
  const schemas = dialects[dialect];
  const app = new Hono().onError(() => fault(400, 'Bad request'));

  app.use(async ({ req }, next) => {
    const call = schemas.call.parse(await req.json());
    if (call.sp_id !== partner.id || call.sp_password !== partner.secret)
      return fault(401, 'Bad credentials');
    return next();
  });

  app.post('/get_certificate', async ({ req }) => {
    const held = await wallets(caller.parse(await req.json()).user_id);
    if (held.length === 0) return fault(401, 'Không tìm thấy thuê bao');
    const user_certificates = held.map((certificate) => {
      const [cert_data, ...chain_data] = chainOf(certificate);
      return {
        serial_number: certificate.serial,
        cert_data,
        ...(dialect === 'direct' && { chain_data }),
      };
    });
    return success({ user_certificates });
  });

  app.post('/sign', async ({ req }) => {
    const { user_id: account, ...call } = schemas.sign.parse(await req.json());
    const certificate = (await wallets(account)).find(
      ({ serial }) => serial === call.serial_number,
    );
    if (!certificate) return fault(400, 'Bad request');
    if (certificate.standing !== 'good') return fault(403, standingWords[certificate.standing]);
    const documents = call.sign_files.map((file) => ({
      id: file.doc_id,
      digest: file.data_to_be_signed,
    }));
    const asked = signerApp.ask({
      account,
      certificate,
      caption: call.transaction_desc,
      documents,
    });
    const { answer, signed } = await signerApp.finalOutcomeOf(asked, req.raw.signal);
    if (answer !== 'approve') return fault(endings[answer][0], endings[answer][1]);
    return success({
      signed_files: signed.map(({ id, signature }) => ({ doc_id: id, signature_value: signature })),
    });
  });

  return app;
}
