import { randomUUID } from 'node:crypto';
import type { User } from '@giaplai/core/accounts/user';
import { areSameKeys } from '@giaplai/core/crypto/public-keys';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import {
  connectionClaim,
  integrationAddress,
  type integrationEndpoints,
} from '@giaplai/core/integrations/endpoints';
import { hashToken } from '../accounts/authenticate';
import { requireKeyProof } from '../accounts/key-proof';
import { instant } from '../clock';
import type { Database } from '../database/connect';
import { takeTurn } from '../database/take-turn';
import type { OpenCall } from '../http/route';
import { addMember } from '../organisations/members';
import type { IntegrationTables } from './tables';

type Connection = OpenCall<typeof integrationEndpoints.connect>;
type Key = IntegrationTables['apiKeys'] & { taxCode: string };

const untilRevoked = '9000-01-01T00:00:00.000Z';

async function findKey(db: Database, apiKey: string): Promise<Key> {
  const key = await db
    .selectFrom('apiKeys')
    .innerJoin('organisations', 'organisations.id', 'organisationId')
    .selectAll('apiKeys')
    .select('taxCode')
    .where('keyHash', '=', hashToken(apiKey))
    .executeTakeFirst();
  refuseUnless(key, 'unauthenticated');
  return key;
}

/** An integration is an account with one session, whose token is the API key. */
async function openAccount(
  { services, input, language }: Connection,
  trx: Database,
  key: Key,
): Promise<User> {
  const userId = randomUUID();
  const createdAt = instant(services.clock);
  const user = await trx
    .insertInto('users')
    .values({
      id: userId,
      email: integrationAddress(key.id),
      fullName: key.name,
      role: 'integration',
      kycStatus: 'none',
      publicKey: input.publicKey,
      signingKey: input.signingKey,
      language,
      createdAt,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await trx.updateTable('apiKeys').set({ userId }).where('id', '=', key.id).execute();
  await trx
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      userId,
      tokenHash: key.keyHash,
      deviceName: key.name,
      unlocked: true,
      readOnly: !key.scopes.includes('send'),
      begunWith: 'api_key',
      createdAt,
      lastSeenAt: createdAt,
      expiresAt: untilRevoked,
    })
    .execute();
  await addMember(
    services,
    trx,
    { id: key.organisationId, taxCode: key.taxCode },
    { userId, role: 'integration', isSteward: key.scopes.includes('read') },
  );
  return user;
}

export async function connectIntegration(call: Connection): Promise<User> {
  const { services, input } = call;
  const { organisationId } = await findKey(services.db, input.apiKey);
  requireKeyProof(input, connectionClaim(input.apiKey, input), input.attestation);
  return services.db.transaction().execute(async (trx) => {
    await takeTurn(trx, organisationId);
    const key = await findKey(trx, input.apiKey);
    if (!key.userId) return openAccount(call, trx, key);
    const user = await trx
      .selectFrom('users')
      .selectAll()
      .where('id', '=', key.userId)
      .executeTakeFirstOrThrow();
    refuseUnless(areSameKeys(user, input), 'api_key_taken');
    return user;
  });
}
