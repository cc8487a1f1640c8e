import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { pageInput, pageOf } from '../api/page';
import { courtNameSchema } from '../court/endpoints';
import { emailSchema, idSchema } from '../fields';
import {
  caseSummarySchema,
  deskCaseSchema,
  deskSlotSchema,
  rejectionSchema,
  shownDocumentSchema,
  workingHoursSchema,
} from './desk';

const access = ['operator'] as const;
const oneCase = z.object({ sessionId: idSchema });

const courtAccountsSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** One who has no name is invited, and has not signed up yet. */
  reviewers: z.array(z.object({ email: emailSchema, fullName: z.string().nullable() })),
});
export type CourtAccounts = z.infer<typeof courtAccountsSchema>;

export const deskEndpoints = {
  cases: defineEndpoint({
    name: 'listDeskCases',
    method: 'get',
    path: '/desk/cases',
    summary: 'List the checks that wait for an operator, oldest first, or those decided',
    access,
    input: z.object({ view: z.enum(['waiting', 'decided']).default('waiting'), ...pageInput }),
    output: pageOf(caseSummarySchema),
  }),
  case: defineEndpoint({
    name: 'getDeskCase',
    method: 'get',
    path: '/desk/cases/{sessionId}',
    summary: 'Read one check with its results',
    access,
    input: oneCase,
    output: deskCaseSchema,
  }),
  capture: defineEndpoint({
    name: 'viewCapture',
    method: 'get',
    path: '/desk/captures/{captureId}',
    summary: 'View a picture, which is logged',
    access,
    binary: 'response',
    input: z.object({ captureId: idSchema }),
    output: z.custom<Uint8Array>(),
  }),
  approve: defineEndpoint({
    name: 'approveKyc',
    method: 'post',
    path: '/desk/cases/{sessionId}/approve',
    summary: 'Verify the user; a call needs the number of the document shown',
    access,
    input: oneCase.extend({
      document: shownDocumentSchema.optional(),
      /** The operator has seen that the document verifies another account too. */
      allowShared: z.boolean().default(false),
      /** The operator is sure who this is, where the checks were not. */
      personConfirmed: z.boolean().optional(),
    }),
    output: z.object({}),
  }),
  reject: defineEndpoint({
    name: 'rejectKyc',
    method: 'post',
    path: '/desk/cases/{sessionId}/reject',
    summary: 'Refuse verification, with a reason that the user sees',
    access,
    input: oneCase.extend(rejectionSchema.shape),
    output: z.object({}),
  }),
  slots: defineEndpoint({
    name: 'listOwnSlots',
    method: 'get',
    path: '/desk/slots',
    summary: 'List your free slots and undecided calls',
    access,
    input: z.object({}),
    output: z.object({ slots: z.array(deskSlotSchema) }),
  }),
  publishSlots: defineEndpoint({
    name: 'publishSlots',
    method: 'post',
    path: '/desk/slots',
    summary: 'Offer a stretch of a day as Video KYC slots',
    access,
    input: workingHoursSchema,
    output: z.object({}),
  }),
  removeSlot: defineEndpoint({
    name: 'removeSlot',
    method: 'delete',
    path: '/desk/slots/{slotId}',
    summary: 'Take a slot back; whoever booked it is told',
    access,
    input: z.object({ slotId: idSchema }),
    output: z.object({}),
  }),
  courts: defineEndpoint({
    name: 'listCourtAccounts',
    method: 'get',
    path: '/desk/courts',
    summary: 'List the courts with their reviewers and invitations',
    access,
    input: z.object({}),
    output: z.object({ courts: z.array(courtAccountsSchema) }),
  }),
  addCourt: defineEndpoint({
    name: 'addCourt',
    method: 'post',
    path: '/desk/courts',
    summary: 'Add a court',
    access,
    input: z.object({ name: courtNameSchema }),
    output: z.object({}),
  }),
  inviteReviewer: defineEndpoint({
    name: 'inviteReviewer',
    method: 'post',
    path: '/desk/reviewers',
    summary: 'Invite someone to sign up as a reviewer for a court',
    access,
    input: z.object({ email: emailSchema, courtName: courtNameSchema }),
    output: z.object({}),
  }),
  withdrawInvitation: defineEndpoint({
    name: 'withdrawReviewerInvitation',
    method: 'post',
    path: '/desk/reviewers/withdraw',
    summary: 'Take back a reviewer’s invitation that has not been used',
    access,
    input: z.object({ email: emailSchema }),
    output: z.object({}),
  }),
};
