import { emailSchema } from '@giaplai/core/fields';
import { z } from 'zod';
import { defineAdminCommand } from '../../admin/command';
import { instant } from '../../clock';
import { queueLetter } from '../../mail/send';
import type { Services } from '../../services';
import { SetupError } from '../../setup-error';
import { listOwnSlots, removeSlot } from '../../video/schedule';

async function inviteOperator({ db, clock, publicUrl }: Services, email: string): Promise<string> {
  const account = await db
    .selectFrom('users')
    .select('role')
    .where('email', '=', email)
    .executeTakeFirst();
  if (account && account.role !== 'operator') {
    throw new SetupError(`${email} has an account with another role. Use a different address.`);
  }
  const invitation = {
    email,
    role: 'operator',
    courtName: null,
    createdAt: instant(clock),
  } as const;
  await db
    .insertInto('staffInvitations')
    .values(invitation)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(invitation))
    .execute();
  if (account) return `${email} is an operator already, and may now replace lost keys once.`;

  await queueLetter(db, {
    to: email,
    language: 'vi',
    subject: 'Lời mời tạo tài khoản nhân viên xác minh / Your operator account',
    paragraphs: [
      'Hãy tạo tài khoản Giáp Lai bằng địa chỉ email này để làm việc tại bàn xác minh danh tính.',
      'Create a Giáp Lai account with this address to work at the identity desk.',
    ],
    action: { label: 'Tạo tài khoản / Create the account', url: `${publicUrl}/sign-up` },
  });
  return `${email} becomes an operator by signing up at ${publicUrl}/sign-up`;
}

/** The account stays, as an unverified party, because decisions and views name it. */
async function removeOperator(services: Services, email: string): Promise<string> {
  const { db } = services;
  const isOperator = { email, role: 'operator' } as const;
  await db
    .deleteFrom('staffInvitations')
    .where(({ and }) => and(isOperator))
    .execute();
  const removed = await db
    .updateTable('users')
    .set({ role: 'party' })
    .where(({ and }) => and(isOperator))
    .returning('id')
    .executeTakeFirst();
  if (!removed) return `${email} is not an operator, and has no invitation now.`;

  await db.deleteFrom('sessions').where('userId', '=', removed.id).execute();
  for (const slot of await listOwnSlots(services, removed.id)) {
    await removeSlot(services, removed.id, slot.id);
  }
  return `${email} is no longer an operator. Whoever had booked a call with them is told.`;
}

async function describeViews({ db }: Services, email: string): Promise<string> {
  const views = await db
    .selectFrom('kycCaptureViews')
    .innerJoin('kycSessions', 'kycSessions.id', 'sessionId')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('users as operator', 'operator.id', 'operatorId')
    .select(['viewedAt', 'operator.email as viewer', 'address', 'users.email', 'kind'])
    .where((eb) => eb('users.email', '=', email).or('operator.email', '=', email))
    .orderBy('viewedAt')
    .execute();
  const lines = views.map((view) => Object.values(view).join('\t'));
  return ['time\toperator\tnetwork address\tuser\tpicture', ...lines].join('\n');
}

export const deskCommands = [
  defineAdminCommand({
    name: 'invite-operator',
    summary: 'Let someone sign up as an operator of the identity desk',
    options: z.object({ email: emailSchema }),
    run: (services, { email }) => inviteOperator(services, email),
  }),
  defineAdminCommand({
    name: 'remove-operator',
    summary: 'Take the identity desk away from someone, and cancel their calls',
    options: z.object({ email: emailSchema }),
    run: (services, { email }) => removeOperator(services, email),
  }),
  defineAdminCommand({
    name: 'capture-views',
    summary: 'List every view of a user’s identity pictures, or by an operator',
    options: z.object({ email: emailSchema }),
    run: (services, { email }) => describeViews(services, email),
  }),
];
