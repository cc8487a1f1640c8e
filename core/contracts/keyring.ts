import { z } from 'zod';
import { inviteLinkSchema, pinSchema } from './records/access';
import { contractSchema } from './records/contract';

/** The part of a contract's state that shows whose keys are whose. All of it is public. */
export const keyringSchema = z.object({
  contract: contractSchema.pick({ id: true, founderKey: true, nonce: true }),
  pins: z.array(
    pinSchema.pick({ email: true, publicKey: true, signingKey: true, isReviewer: true, act: true }),
  ),
  links: z.array(inviteLinkSchema.pick({ email: true, signingKey: true, act: true })),
});
export type Keyring = z.output<typeof keyringSchema>;
