import type { CallSide, Presence } from '@giaplai/core/identity/video';
import type { Generated } from 'kysely';

export interface VideoTables {
  videoSlots: {
    id: string;
    operatorId: string;
    startsAt: string;
    endsAt: string;
    /** The KYC session that booked it. */
    sessionId: string | null;
    /** How often the booking has moved, so that calendars replace the earlier entry. */
    revision: Generated<number>;
  };
  /** A call has two seats. Each holds what its page last said, for the other to fetch. */
  videoSeats: {
    sessionId: string;
    side: CallSide;
    ticketHash: Buffer;
    /** Signing out gives the seat up. */
    signInId: string;
    presence: Presence | null;
    seenAt: string | null;
  };
}
