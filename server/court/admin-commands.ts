import { courtNameSchema } from '@giaplai/core/court/endpoints';
import { emailSchema } from '@giaplai/core/fields';
import { z } from 'zod';
import { defineAdminCommand } from '../admin/command';
import type { Services } from '../services';
import { addCourt, listCourts } from './courts';
import { inviteReviewer } from './invite-reviewer';

async function describeCourts({ db }: Services): Promise<string> {
  const invitations = await db.selectFrom('staffInvitations').selectAll().execute();
  const lines = (await listCourts(db)).flatMap(({ name, reviewers }) => [
    name,
    ...reviewers.map(({ fullName, email }) => `  ${fullName} <${email}>`),
    ...invitations
      .filter(({ courtName }) => courtName === name)
      .map(({ email }) => `  ${email} (invited)`),
  ]);
  return lines.join('\n') || 'There are no courts yet. Add one with add-court.';
}

export const courtCommands = [
  defineAdminCommand({
    name: 'add-court',
    summary: 'Add a court to which parties can release disputed contracts',
    options: z.object({ name: courtNameSchema }),
    run: async (services, { name }) => `${(await addCourt(services, name)).name} is on the list.`,
  }),
  defineAdminCommand({
    name: 'invite-reviewer',
    summary: 'Mail someone an invitation to sign up as a reviewer for a court',
    options: z.object({ email: emailSchema, court: courtNameSchema }),
    async run(services, { email, court }) {
      await inviteReviewer(services, { email, courtName: court });
      return `${email} can now sign up as a reviewer. The server will mail the invitation.`;
    },
  }),
  defineAdminCommand({
    name: 'list-courts',
    summary: 'List the courts with their reviewers',
    options: z.object({}),
    run: describeCourts,
  }),
];
