import { anchorEndpoints, lookUpSchema, publicAnchorSchema } from '@giaplai/core/anchors/endpoints';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { sql } from 'kysely';
import { MINUTE } from '../clock';
import { spendAttempt, type RateLimit } from '../http/rate-limit';
import { openRoute } from '../http/route';
import { ChainFault } from './chain';

/** Each read costs calls to the operator's node. A long contract needs one for each event. */
const chainReads: RateLimit = { name: 'chain-read', attempts: 1000, windowMs: 10 * MINUTE };

const network = openRoute(anchorEndpoints.network, async ({ services }) => services.chain.network);

const readTransaction = openRoute(
  anchorEndpoints.readTransaction,
  async ({ services, input, address }) => {
    await spendAttempt(services, chainReads, address);
    return services.chain.read(input.txId, input.blockNumber).catch((error: unknown) => {
      throw error instanceof ChainFault ? new Refusal('chain_unreachable') : error;
    });
  },
);

/** A version that not everyone has signed is answered like one that does not exist. */
const lookUp = openRoute(anchorEndpoints.lookUp, async ({ services: { db }, input }) => {
  const signed = await db
    .selectFrom('anchors')
    .innerJoin('versions', (join) =>
      join
        .onRef('versions.id', '=', 'anchors.versionId')
        .onRef('versions.contractId', '=', 'anchors.contractId'),
    )
    .select(['anchors.contractId', 'anchors.subjectHash', 'versions.statement'])
    .where(sql`look_up_code(anchors.contract_id, anchors.version_id)`, '=', input.code)
    .where('anchors.eventId', 'is', null)
    .executeTakeFirst();
  refuseUnless(signed, 'not_found');
  const anchors = await db
    .selectFrom('anchors')
    .select(publicAnchorSchema.keyof().options)
    .where('contractId', '=', signed.contractId)
    .orderBy('position')
    .execute();
  // Parsing drops every field of the statement but its hashes.
  return lookUpSchema.parse({ ...signed.statement, subjectHash: signed.subjectHash, anchors });
});

export const anchorRoutes = [network, readTransaction, lookUp];
