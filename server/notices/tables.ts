import type { Delivery } from '@giaplai/core/notices/notice';
import type { Generated } from 'kysely';

export interface NoticeTables {
  notices: Delivery & {
    position: Generated<number>;
    /** Null until the invitee has an account. */
    userId: string | null;
  };
}
