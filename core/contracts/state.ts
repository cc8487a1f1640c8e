import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { courtGrantSchema, inviteLinkSchema, pinSchema, wrappedKeySchema } from './records/access';
import { chainAnchorSchema } from './records/anchor';
import { contractSchema, draftSchema, partySchema } from './records/contract';
import { contractEventSchema } from './records/event';
import { approvalSchema, commentSchema, versionSchema } from './records/negotiation';
import { signatureSchema } from './records/signature';

/** A contract's records. Each list is in the order in which its records were made. */
export const collectionsSchema = z.object({
  drafts: z.array(draftSchema),
  parties: z.array(partySchema),
  versions: z.array(versionSchema),
  approvals: z.array(approvalSchema),
  events: z.array(contractEventSchema),
  comments: z.array(commentSchema),
  signatures: z.array(signatureSchema),
  anchors: z.array(chainAnchorSchema),
  grants: z.array(courtGrantSchema),
  pins: z.array(pinSchema),
  wrappedKeys: z.array(wrappedKeySchema),
  links: z.array(inviteLinkSchema),
});
export type Collections = z.output<typeof collectionsSchema>;
export const collectionNames = collectionsSchema.keyof().options;

/** All that the rules know of one contract. The server and each reader hold the same. */
export const contractStateSchema = collectionsSchema.extend({
  contract: contractSchema,
  /** The accounts that its records name, by id or by invited address. The rules only read them. */
  people: z.array(personSchema),
});
export type ContractState = z.output<typeof contractStateSchema>;

export function emptyCollections(): Collections {
  return collectionsSchema.parse(Object.fromEntries(collectionNames.map((name) => [name, []])));
}
