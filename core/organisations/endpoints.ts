import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { pageInput, pageOf } from '../api/page';
import { attestationSchema } from '../crypto/attestation';
import { emailSchema, hashSchema, idSchema } from '../fields';
import {
  memberInvitationSchema,
  organisationFieldsSchema,
  organisationSchema,
} from './organisation';
import { registerEntrySchema, registerGroupSchema, registerTotalSchema } from './register';

export const oneOrganisation = z.object({ organisationId: idSchema });
const oneMember = oneOrganisation.extend({ userId: idSchema });
const nothing = z.object({});

export const organisationEndpoints = {
  list: defineEndpoint({
    name: 'listOrganisations',
    method: 'get',
    path: '/organisations',
    summary: 'List your organisations, and your invitations to others',
    access: ['party', 'integration'],
    input: nothing,
    output: z.object({
      organisations: z.array(organisationSchema),
      invitations: z.array(memberInvitationSchema),
    }),
  }),
  create: defineEndpoint({
    name: 'createOrganisation',
    method: 'post',
    path: '/organisations',
    summary: 'Create an organisation, as its first administrator',
    access: ['party'],
    input: organisationFieldsSchema.extend({ nonce: hashSchema, act: attestationSchema }),
    output: organisationSchema,
  }),
  delete: defineEndpoint({
    name: 'deleteOrganisation',
    method: 'delete',
    path: '/organisations/{organisationId}',
    summary: 'Delete an organisation that has no contracts',
    access: ['party'],
    input: oneOrganisation,
    output: nothing,
  }),
  invite: defineEndpoint({
    name: 'inviteMember',
    method: 'post',
    path: '/organisations/{organisationId}/invitations',
    summary: 'Invite someone to join',
    access: ['party'],
    input: oneOrganisation.extend({ email: emailSchema }),
    output: nothing,
  }),
  invitations: defineEndpoint({
    name: 'listMemberInvitations',
    method: 'get',
    path: '/organisations/{organisationId}/invitations',
    summary: 'List the invitations that await an answer',
    access: ['party'],
    input: oneOrganisation,
    output: z.object({ items: z.array(memberInvitationSchema) }),
  }),
  withdrawInvitation: defineEndpoint({
    name: 'withdrawMemberInvitation',
    method: 'delete',
    path: '/organisations/{organisationId}/invitations/{invitationId}',
    summary: 'Withdraw an invitation',
    access: ['party'],
    input: oneOrganisation.extend({ invitationId: idSchema }),
    output: nothing,
  }),
  answerInvitation: defineEndpoint({
    name: 'answerMemberInvitation',
    method: 'post',
    path: '/member-invitations/{invitationId}/answer',
    summary: 'Accept or decline an invitation',
    access: ['party'],
    input: z.object({ invitationId: idSchema, accept: z.boolean() }),
    output: nothing,
  }),
  appoint: defineEndpoint({
    name: 'appointAdministrator',
    method: 'put',
    path: '/organisations/{organisationId}/administrators/{userId}',
    summary: 'Make a member an administrator',
    access: ['party'],
    input: oneMember.extend({ act: attestationSchema }),
    output: nothing,
  }),
  demote: defineEndpoint({
    name: 'demoteAdministrator',
    method: 'delete',
    path: '/organisations/{organisationId}/administrators/{userId}',
    summary: 'Make an administrator an ordinary member',
    access: ['party'],
    input: oneMember,
    output: nothing,
  }),
  removeMember: defineEndpoint({
    name: 'removeMember',
    method: 'delete',
    path: '/organisations/{organisationId}/members/{userId}',
    summary: 'Remove a member, or leave',
    access: ['party'],
    input: oneMember,
    output: nothing,
  }),
  unattended: defineEndpoint({
    name: 'listUnattendedContracts',
    method: 'get',
    path: '/organisations/{organisationId}/unattended',
    summary: 'List your contracts that need actForOrganisation again, after a change of staff',
    access: ['party', 'integration'],
    input: oneOrganisation.extend({ ...pageInput, cursor: idSchema.optional() }),
    output: pageOf(idSchema),
  }),
  register: defineEndpoint({
    name: 'listRegister',
    method: 'get',
    path: '/organisations/{organisationId}/register',
    summary: 'List the organisation’s contracts that you may read, the earliest end first',
    access: ['party', 'integration'],
    input: oneOrganisation.extend({ ...pageInput, group: registerGroupSchema.optional() }),
    output: pageOf(registerEntrySchema),
  }),
  totals: defineEndpoint({
    name: 'getRegisterTotals',
    method: 'get',
    path: '/organisations/{organisationId}/register/totals',
    summary: 'Count and add up the register',
    access: ['party', 'integration'],
    input: oneOrganisation,
    output: z.object({ items: z.array(registerTotalSchema) }),
  }),
};
