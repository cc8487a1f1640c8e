import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { z } from 'zod';
import type { Wallets } from '../certificates/wallets';
import { chainOf, hexDigest, standingWords, statusOf } from './formats';
import { partner } from './logins';
import { signerApp } from './signer-app';

const callSchema = z.object({
  sp_id: z.string(),
  sp_password: z.string(),
  user_id: z.string(),
  transaction_id: z.string(),
});
const signSchema = callSchema.extend({
  serial_number: z.string(),
  transaction_desc: z.string().default(''),
  time_stamp: z
    .string()
    .regex(/^\d{14}Z?$/)
    .optional(),
  sign_files: z.array(
    z.object({
      doc_id: z.string(),
      data_to_be_signed: hexDigest,
      file_type: z.string(),
      sign_type: z.literal('hash'),
    }),
  ),
});

const endings = {
  approve: [200, 'SUCCESS'],
  wait: [200, 'PENDING'],
  refuse: [200, 'REJECTED'],
  time_out: [200, 'EXPIRED'],
  fail: [403, 'Chứng thư số đã hết lượt ký'],
} as const;

const reply = (code: number, message: string, data: object | null = null): Response =>
  Response.json({ status_code: code, message, data }, { status: code === 400 ? 400 : 200 });

/** VNPT SmartCA's "sp769" v1. */
export function vnptServer(wallets: Wallets): Hono {
  const app = new Hono().onError(() => reply(400, 'BAD_REQUEST'));

  app.on(
    'POST',
    ['/v1/credentials/get_certificate', '/v1/signatures/sign'],
    async ({ req }, next) => {
      const call = callSchema.parse(await req.json());
      if (call.sp_id !== partner.id || call.sp_password !== partner.secret)
        return reply(401, 'SP_CREDENTIAL_INVALID');
      return next();
    },
  );

  app.post('/v1/credentials/get_certificate', async ({ req }) => {
    const { user_id, transaction_id } = callSchema.parse(await req.json());
    const held = await wallets(user_id);
    if (held.length === 0) return reply(401, 'Không tìm thấy thuê bao');
    const user_certificates = held.map((certificate) => {
      const [cert_data, ca_cert] = chainOf(certificate);
      return {
        cert_id: randomUUID(),
        serial_number: certificate.serial,
        cert_status: standingWords[certificate.standing],
        cert_status_code: statusOf(certificate).toUpperCase(),
        cert_data,
        chain_data: { ca_cert, root_cert: null },
        transaction_id,
      };
    });
    return reply(200, 'Success', { user_certificates });
  });

  app.post('/v1/signatures/sign', async ({ req }) => {
    const { user_id: account, transaction_id, ...call } = signSchema.parse(await req.json());
    const certificate = (await wallets(account)).find(
      ({ serial }) => serial === call.serial_number,
    );
    if (!certificate || signerApp.requests.has(transaction_id)) return reply(400, 'BAD_REQUEST');
    if (certificate.standing !== 'good') return reply(403, standingWords[certificate.standing]);
    const documents = call.sign_files.map((file) => ({
      id: file.doc_id,
      digest: file.data_to_be_signed,
    }));
    signerApp.ask(
      { account, certificate, caption: call.transaction_desc, documents },
      transaction_id,
    );
    return reply(200, 'sig_wait_for_user_confirm', { transaction_id, tran_code: randomUUID() });
  });

  app.post('/v1/signatures/sign/:id/status', ({ req }) => {
    const { answer, signed } = signerApp.outcomeOf(req.param('id'));
    const [code, message] = endings[answer];
    // The guide promises no order.
    const signatures = signed.toReversed().map(({ id, signature }) => ({
      doc_id: id,
      signature_value: signature,
      timestamp_signature: null,
    }));
    return reply(code, message, { transaction_id: req.param('id'), signatures });
  });

  return app;
}
