import { refuseUnless } from '@giaplai/core/errors/refusal';
import { instant } from '../clock';
import type { Letter } from '../mail/letter';
import { queueLetter } from '../mail/send';
import type { Services } from '../services';
import { findCourt } from './courts';

const invitationLetter = (to: string, courtName: string, publicUrl: string): Letter => ({
  to,
  language: 'vi',
  subject: 'Lời mời tạo tài khoản cán bộ Tòa án / Your court reviewer account',
  paragraphs: [
    `Bạn được mời sử dụng Giáp Lai với tư cách cán bộ của ${courtName}. Hãy tạo tài khoản bằng địa chỉ email này để xem những hợp đồng mà các bên tranh chấp cấp quyền cho bạn.`,
    `You are invited to Giáp Lai as a reviewer for ${courtName}. Create an account with this address to read the contracts that parties to a dispute release to you.`,
  ],
  action: { label: 'Tạo tài khoản / Create the account', url: `${publicUrl}/sign-up` },
});

/** The reviewer signs up like anyone else, so their keys are made on their own device. */
export async function inviteReviewer(
  { db, clock, publicUrl }: Services,
  { email, courtName }: { email: string; courtName: string },
): Promise<void> {
  const court = await findCourt(db, courtName);
  refuseUnless(court, 'court_unknown');
  const invitation = {
    email,
    role: 'court',
    courtName: court.name,
    createdAt: instant(clock),
  } as const;
  await db.transaction().execute(async (trx) => {
    const taken = await trx
      .selectFrom('users')
      .select('courtName')
      .where('email', '=', email)
      .execute();
    // A reviewer who has lost their keys needs a fresh invitation to make new ones.
    refuseUnless(
      taken.every((user) => user.courtName === court.name),
      'reviewer_address_taken',
    );
    await trx
      .insertInto('staffInvitations')
      .values(invitation)
      .onConflict((conflict) => conflict.column('email').doUpdateSet(invitation))
      .execute();
    await queueLetter(trx, invitationLetter(email, court.name, publicUrl));
  });
}
