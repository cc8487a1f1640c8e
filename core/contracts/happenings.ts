import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';
import { eventTypeSchema } from './statements';

/** What history entries and notices tell of. */
export const happeningKindSchema = z.enum([
  'version_proposed',
  'invited',
  'party_joined',
  'party_removed',
  'party_left',
  'ownership_moved',
  'access_shared',
  'key_confirmed',
  'link_created',
  'reminded',
  'commented',
  'approved',
  'agreed',
  'signed',
  'concluded',
  'declined',
  'withdrawn',
  'deadline_passed',
  'event_proposed',
  'event_signed',
  'event_scheduled',
  'event_effective',
  'event_declined',
  'event_withdrawn',
  'event_lapsed',
  'term_ending',
  'term_ended',
  'anchor_confirmed',
  'anchor_failed',
  'anchor_retried',
  'court_granted',
  'court_renewed',
  'court_revoked',
  'court_expired',
  'court_read',
]);
export type HappeningKind = z.infer<typeof happeningKindSchema>;

export const happeningDetailSchema = z
  .object({
    /** The person it concerns, where that is not the actor. */
    email: z.string(),
    versionNumber: z.int(),
    eventId: idSchema,
    eventType: eventTypeSchema,
    sha256: z.string(),
    method: z.string(),
    date: z.string(),
    courtName: z.string(),
    caseNumber: z.string(),
    /** What a reviewer fetched. */
    read: z.enum(['records', 'files']),
  })
  .partial();
export type HappeningDetail = z.infer<typeof happeningDetailSchema>;

export const happeningSchema = z.object({
  kind: happeningKindSchema,
  /** Null when time or the server brought it about. */
  actorId: idSchema.nullable(),
  at: instantSchema,
  detail: happeningDetailSchema,
});
export type Happening = z.infer<typeof happeningSchema>;

/** With the names that people had at the time. */
export const namedHappeningSchema = happeningSchema.extend({
  actorName: z.string().nullable(),
  /** Null when it concerns nobody but the actor. */
  personName: z.string().nullable(),
});
export type NamedHappening = z.infer<typeof namedHappeningSchema>;

export const historyEntrySchema = namedHappeningSchema.extend({ id: z.string() });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export interface Recipient {
  email: string;
  /** Null for an invitee who has no account yet. */
  userId: string | null;
}
