import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { idSchema } from '../fields';
import { kycConsentSchema } from './session';
import {
  bookingSchema,
  callSideSchema,
  iceServerSchema,
  presenceSchema,
  slotSchema,
} from './video';

export const videoEndpoints = {
  slots: defineEndpoint({
    name: 'listFreeSlots',
    method: 'get',
    path: '/kyc/slots',
    summary: 'List the times at which a Video KYC call can be booked',
    access: ['party'],
    input: z.object({}),
    output: z.object({ slots: z.array(slotSchema) }),
  }),
  book: defineEndpoint({
    name: 'bookCall',
    method: 'put',
    path: '/kyc/booking',
    summary: 'Book a Video KYC call, with consent, or move the one that is booked',
    access: ['party'],
    input: z.object({ slotId: idSchema, consent: kycConsentSchema.optional() }),
    output: bookingSchema,
  }),
  cancel: defineEndpoint({
    name: 'cancelCall',
    method: 'delete',
    path: '/kyc/booking',
    summary: 'Cancel the booked call',
    access: ['party'],
    input: z.object({}),
    output: z.object({}),
  }),
  join: defineEndpoint({
    name: 'joinCall',
    method: 'post',
    path: '/kyc/sessions/{sessionId}/call',
    summary: 'Get the call page, with a ticket that replaces your earlier one',
    access: ['party', 'operator'],
    input: z.object({ sessionId: idSchema }),
    output: z.object({ path: z.string() }),
  }),
};

/** What the call page uses. Its bearer token is the ticket in the fragment of its address. */
export const callPageEndpoints = {
  seat: defineEndpoint({
    name: 'getCallSeat',
    method: 'get',
    path: '/call/seat',
    summary: 'Learn which side of the call this is, and its relay',
    access: 'public',
    byTicket: true,
    input: z.object({}),
    output: z.object({ side: callSideSchema, iceServers: z.array(iceServerSchema) }),
  }),
  exchange: defineEndpoint({
    name: 'exchangePresence',
    method: 'put',
    path: '/call/presence',
    summary: 'Leave this side’s connection details and get the other’s',
    access: 'public',
    byTicket: true,
    input: presenceSchema,
    output: z.object({ other: presenceSchema.nullable() }),
  }),
  uploadStill: defineEndpoint({
    name: 'uploadCallStill',
    method: 'put',
    path: '/call/stills/{kind}',
    summary: 'Keep a still of the call as JPEG, as its operator',
    access: 'public',
    byTicket: true,
    binary: 'request',
    input: z.object({ kind: z.enum(['ahead', 'front', 'back']) }),
    output: z.object({}),
  }),
};
