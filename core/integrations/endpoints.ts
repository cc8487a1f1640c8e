import { z } from 'zod';
import { userSchema } from '../accounts/user';
import { defineEndpoint } from '../api/endpoint';
import { attestationSchema, type Claim } from '../crypto/attestation';
import { canonicalHash } from '../crypto/canonical';
import { publicKeysSchema, type PublicKeys } from '../crypto/public-keys';
import { failsAs, hashSchema, idSchema, instantSchema, lineSchema } from '../fields';
import { oneOrganisation } from '../organisations/endpoints';

/** `read` joins all the organisation's contracts; `send` drafts, invites, and reads what it sent. */
const scopeSchema = z.enum(['read', 'send']);
export type Scope = z.infer<typeof scopeSchema>;

export const apiKeyFieldsSchema = z.object({
  name: lineSchema(2, 100),
  scopes: z.array(scopeSchema).min(1, failsAs('scope_required')).max(scopeSchema.options.length),
});

const apiKeySchema = apiKeyFieldsSchema.extend({
  id: idSchema,
  /** The key's last characters. */
  hint: z.string(),
  /** Of its holder's public keys. Null until it has connected. */
  fingerprint: hashSchema.nullable(),
  createdAt: instantSchema,
});
export type ApiKey = z.output<typeof apiKeySchema>;

/** Parties are known by address. This one can never get mail (RFC 2606). */
export function integrationAddress(integrationId: string): string {
  return `${integrationId}@integration.invalid`;
}

export function connectionClaim(apiKey: string, { publicKey }: PublicKeys): Claim {
  return { kind: 'connect-integration', apiKeyHash: canonicalHash({ apiKey }), publicKey };
}

export const integrationEndpoints = {
  list: defineEndpoint({
    name: 'listApiKeys',
    method: 'get',
    path: '/organisations/{organisationId}/api-keys',
    summary: 'List the API keys',
    access: ['party'],
    input: oneOrganisation,
    output: z.object({ items: z.array(apiKeySchema) }),
  }),
  create: defineEndpoint({
    name: 'createApiKey',
    method: 'post',
    path: '/organisations/{organisationId}/api-keys',
    summary: 'Make an API key, which is shown only this once',
    access: ['party'],
    input: oneOrganisation.extend({
      ...apiKeyFieldsSchema.shape,
      integrationId: idSchema,
      act: attestationSchema,
    }),
    output: z.object({ apiKey: z.string() }),
  }),
  revoke: defineEndpoint({
    name: 'revokeApiKey',
    method: 'delete',
    path: '/organisations/{organisationId}/api-keys/{integrationId}',
    summary: 'Revoke an API key',
    access: ['party'],
    input: oneOrganisation.extend({ integrationId: idSchema }),
    output: z.object({}),
  }),
  connect: defineEndpoint({
    name: 'connectIntegration',
    method: 'post',
    path: '/integration/connect',
    summary: 'Tie an API key to its holder’s public keys. From then on it is a bearer token',
    access: 'public',
    input: publicKeysSchema.extend({
      apiKey: z.string().trim().max(200),
      attestation: attestationSchema,
    }),
    output: userSchema,
  }),
};
