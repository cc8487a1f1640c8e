import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { eventTypeSchema } from '../contracts/statements';
import { base64Schema, failsAs, hashSchema, instantSchema } from '../fields';
import { signatureSchemeSchema } from './scheme';
import { certificateSchema, certificateSummarySchema } from './summary';

/** Crockford's base 32, which leaves out the letters that look like digits. */
export const handOffAlphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const handOffCodeLength = 10;
const qrPrefix = 'GIAPLAI:';

/** It names no server: the companion talks only to the one that its user set. */
export const handOffQrText = (code: string): string => `${qrPrefix}${code}`;

/** The code as typed, or the text of its QR code. */
export const handOffCodeSchema = z
  .string(failsAs('hand_off_code_format'))
  .overwrite((text) =>
    text
      .normalize('NFKC')
      .toUpperCase()
      .replace(qrPrefix, '')
      .replace(/[\s.\p{Pd}]/gu, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .regex(
    new RegExp(`^[${handOffAlphabet}]{${handOffCodeLength}}$`),
    failsAs('hand_off_code_format'),
  );

export const signingStageSchema = z.enum([
  'awaiting_companion',
  'awaiting_certificate',
  /** The signer's device has to sign the act, which names the certificate. */
  'awaiting_act',
  'awaiting_signature',
  'signed',
  'refused',
  'timed_out',
  'failed',
  'cancelled',
]);
export type SigningStage = z.output<typeof signingStageSchema>;

export const isUnderWay = (stage: SigningStage): boolean => stage.startsWith('awaiting_');

const ticket = z.string().min(1).max(100);
const offered = z.object({
  certificate: certificateSchema,
  /** Any issuers that the token holds. They help to build a path, and are never trusted. */
  chain: z.array(certificateSchema).max(8),
});

const progressSchema = z.object({
  stage: signingStageSchema,
  /** At `awaiting_signature`. With the body hash and the certificate, `digestsToSign` takes it. */
  toSign: z.object({ actSha256: hashSchema, pdfDigest: hashSchema.nullable() }).nullable(),
});

/** What the desktop companion calls, in this order. It has no account: the code admits it. */
export const handOffEndpoints = {
  open: defineEndpoint({
    name: 'openHandOff',
    method: 'post',
    path: '/hand-off/open',
    summary: 'Spend the code that the phone shows, and see what is to be signed',
    access: 'public',
    input: z.object({ code: handOffCodeSchema }),
    output: z.object({
      ticket,
      title: z.string(),
      /** Null when the contract itself is signed. */
      eventType: eventTypeSchema.nullable(),
      signerName: z.string(),
      bodySha256: hashSchema,
      /** Four digits that the phone shows too. */
      checkCode: z.string(),
      expiresAt: instantSchema,
    }),
  }),
  check: defineEndpoint({
    name: 'checkHandOffCertificates',
    method: 'post',
    path: '/hand-off/check',
    summary: 'See which of the certificates on a token this signer can use',
    access: 'public',
    input: z.object({ ticket, certificates: z.array(offered).max(10) }),
    /** In the same order; null for what cannot be read as a certificate. */
    output: z.object({ certificates: z.array(certificateSummarySchema.nullable()) }),
  }),
  choose: defineEndpoint({
    name: 'chooseHandOffCertificate',
    method: 'post',
    path: '/hand-off/certificate',
    summary: 'Choose the certificate. After a refusal, another may be chosen',
    access: 'public',
    input: offered.extend({ ticket, scheme: signatureSchemeSchema }),
    output: progressSchema,
  }),
  progress: defineEndpoint({
    name: 'getHandOffProgress',
    method: 'post',
    path: '/hand-off/progress',
    summary: 'See whether the phone has confirmed the certificate',
    access: 'public',
    input: z.object({ ticket }),
    output: progressSchema,
  }),
  submit: defineEndpoint({
    name: 'submitHandOffSignatures',
    method: 'post',
    path: '/hand-off/signatures',
    summary: 'Hand in one signature for each digest',
    access: 'public',
    input: z.object({ ticket, signatures: z.array(base64Schema(1024)).min(1).max(2) }),
    output: progressSchema,
  }),
  refuse: defineEndpoint({
    name: 'refuseHandOff',
    method: 'post',
    path: '/hand-off/refusal',
    summary: 'Decline to sign, and tell the phone',
    access: 'public',
    input: z.object({ ticket }),
    output: progressSchema,
  }),
};
