import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { signatureInputSchema } from '../contracts/commands';
import { statementSchema } from '../contracts/statements';
import { failsAs, idSchema, lineSchema } from '../fields';
import { signingStageSchema } from './hand-off';
import { trustedRootsSchema } from './roots';
import { certificateSummarySchema } from './summary';

/** The `provider` of a signature made through the companion. */
export const usbTokenProvider = 'USB Token';

const providerSchema = z.object({
  id: z.string(),
  name: z.string(),
  accountKind: z.enum(['number', 'name']),
  needsPassword: z.boolean(),
});
export type OfferedProvider = z.output<typeof providerSchema>;

/** Passed on to the provider, and never stored or logged. */
const providerSecretSchema = z
  .string(failsAs('required'))
  .min(1, failsAs('required'))
  .max(200, failsAs('too_long'));

export const providerLoginSchema = z.object({
  providerId: z.string().max(100),
  account: lineSchema(1, 200),
  password: providerSecretSchema.optional(),
  code: providerSecretSchema.optional(),
});

/** Stands for one key at a provider, to one user, for a few minutes. Only the server can read it. */
const keyHandle = z.string().max(200_000);

const remoteCertificateSchema = certificateSummarySchema.extend({
  keyHandle,
  providerMessage: z.string().nullable(),
  secrets: z.array(z.enum(['pin', 'otp'])),
});
export type RemoteCertificate = z.output<typeof remoteCertificateSchema>;

const certificateActSchema = z.object({
  signature: signatureInputSchema,
  /** How many PAdES signatures the PDF held when this one was prepared. */
  earlierPdfSignatures: z.int().min(0),
});
export type CertificateAct = z.output<typeof certificateActSchema>;

export const signingRequestSchema = z.object({
  id: idSchema,
  /** The version's or the event's. */
  subjectId: idSchema,
  mode: z.enum(['remote', 'token']),
  provider: z.string(),
  stage: signingStageSchema,
  secondsLeft: z.int(),
  /** For the companion, until it has been used. */
  code: z.string().nullable(),
  checkCode: z.string(),
  certificate: certificateSummarySchema.nullable(),
  /** The error code of a request that ended without a signature. */
  failure: z.string().nullable(),
  providerMessage: z.string().nullable(),
});
export type SigningRequest = z.output<typeof signingRequestSchema>;

const toSign = z.object({ contractId: idSchema, statement: statementSchema });
const ownRequest = z.object({ contractId: idSchema, requestId: idSchema });

export const certificateEndpoints = {
  methods: defineEndpoint({
    name: 'getCertificateMethods',
    method: 'get',
    path: '/certificate-methods',
    summary: 'See which ways of signing with a certificate are set up',
    access: ['party'],
    input: z.object({}),
    output: z.object({ providers: z.array(providerSchema), usbToken: z.boolean() }),
  }),
  trustedRoots: defineEndpoint({
    name: 'getTrustedRoots',
    method: 'get',
    path: '/trusted-roots',
    summary: 'List the fingerprints of the roots that this server trusts',
    access: 'public',
    input: z.object({}),
    output: trustedRootsSchema,
  }),
  find: defineEndpoint({
    name: 'findRemoteCertificates',
    method: 'post',
    path: '/contracts/{contractId}/remote-certificates',
    summary: 'List and check your certificates at a remote-signing provider',
    access: ['party'],
    input: toSign.extend(providerLoginSchema.shape),
    output: z.object({ certificates: z.array(remoteCertificateSchema) }),
  }),
  sendOtp: defineEndpoint({
    name: 'sendProviderOtp',
    method: 'post',
    path: '/provider-otp',
    summary: 'Have the provider send the code that one of its keys asks for',
    access: ['party'],
    input: z.object({ keyHandle }),
    output: z.object({}),
  }),
  signRemotely: defineEndpoint({
    name: 'startRemoteSigning',
    method: 'post',
    path: '/contracts/{contractId}/remote-signing',
    summary: 'Ask the provider to sign. The request goes on without the caller',
    access: ['party'],
    input: toSign.extend({
      ...certificateActSchema.shape,
      keyHandle,
      pin: providerSecretSchema.optional(),
      otp: providerSecretSchema.optional(),
    }),
    output: signingRequestSchema,
  }),
  handOff: defineEndpoint({
    name: 'startHandOff',
    method: 'post',
    path: '/contracts/{contractId}/hand-off',
    summary: 'Get a code with which the desktop companion signs this statement',
    access: ['party'],
    input: toSign,
    output: signingRequestSchema,
  }),
  latestRequest: defineEndpoint({
    name: 'getSigningRequest',
    method: 'get',
    path: '/contracts/{contractId}/signing-request',
    summary: 'See how your latest request to sign this contract stands',
    access: ['party'],
    input: z.object({ contractId: idSchema }),
    output: z.object({ request: signingRequestSchema.nullable() }),
  }),
  confirm: defineEndpoint({
    name: 'confirmHandOffCertificate',
    method: 'post',
    path: '/contracts/{contractId}/signing-request/{requestId}/act',
    summary: 'Add your act, naming the certificate chosen in the companion',
    access: ['party'],
    input: ownRequest.extend(certificateActSchema.shape),
    output: signingRequestSchema,
  }),
  cancel: defineEndpoint({
    name: 'cancelSigningRequest',
    method: 'delete',
    path: '/contracts/{contractId}/signing-request/{requestId}',
    summary: 'Give up a request, unless it has been signed already',
    access: ['party'],
    input: ownRequest,
    output: signingRequestSchema,
  }),
};
