import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { defineEndpoint } from '../api/endpoint';
import { idSchema } from '../fields';
import { cardSideSchema, challengeSchema, poseSchema } from './capture';
import { kycConsentSchema, kycSessionSchema } from './session';
import { bookingSchema, roomStateSchema } from './video';

const oneSession = z.object({ sessionId: idSchema });
const oneChallenge = oneSession.extend({ challengeId: idSchema });

const standingSchema = personSchema
  .pick({ kycStatus: true, kycMethod: true, kycVerifiedAt: true })
  .extend({
    /** The check that is under way, or else the last one booked or decided. */
    session: kycSessionSchema.nullable(),
    booking: bookingSchema.extend({ room: roomStateSchema }).nullable(),
    /** For the consent wording: who holds the pictures, and for how long after a decision. */
    controller: z.string(),
    retentionDays: z.int(),
  });
export type KycStanding = z.infer<typeof standingSchema>;

export const identityEndpoints = {
  standing: defineEndpoint({
    name: 'getKyc',
    method: 'get',
    path: '/kyc',
    summary: 'See where your identity verification stands',
    access: ['party'],
    input: z.object({}),
    output: standingSchema,
  }),
  begin: defineEndpoint({
    name: 'beginKyc',
    method: 'post',
    path: '/kyc/sessions',
    summary: 'Record consent to eKYC and open a session for its pictures',
    access: ['party'],
    input: z.object({ consent: kycConsentSchema }),
    output: oneSession,
  }),
  uploadCard: defineEndpoint({
    name: 'uploadKycCard',
    method: 'put',
    path: '/kyc/sessions/{sessionId}/card/{side}',
    summary: 'Upload one side of the ID card as JPEG',
    access: ['party'],
    binary: 'request',
    input: oneSession.extend({ side: cardSideSchema }),
    output: z.object({}),
  }),
  challenge: defineEndpoint({
    name: 'drawKycChallenge',
    method: 'post',
    path: '/kyc/sessions/{sessionId}/challenges',
    summary: 'Get a random, short-lived sequence of head poses, in place of any earlier one',
    access: ['party'],
    input: oneSession,
    output: challengeSchema,
  }),
  uploadPose: defineEndpoint({
    name: 'uploadKycPose',
    method: 'put',
    path: '/kyc/sessions/{sessionId}/challenges/{challengeId}/poses/{pose}',
    summary: 'Upload the selfie for one pose as JPEG, not mirrored',
    access: ['party'],
    binary: 'request',
    input: oneChallenge.extend({ pose: poseSchema }),
    output: z.object({}),
  }),
  submit: defineEndpoint({
    name: 'submitKyc',
    method: 'post',
    path: '/kyc/sessions/{sessionId}/submit',
    summary: 'Hand the pictures in to be checked',
    access: ['party'],
    input: oneSession,
    output: kycSessionSchema,
  }),
  withdraw: defineEndpoint({
    name: 'withdrawKyc',
    method: 'delete',
    path: '/kyc/sessions/{sessionId}',
    summary: 'Withdraw consent to an undecided eKYC check and delete its pictures',
    access: ['party'],
    input: oneSession,
    output: z.object({}),
  }),
};
