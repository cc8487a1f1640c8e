import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { pageInput, pageOf } from '../api/page';
import { readerRoles } from '../contracts/endpoints';
import { idSchema } from '../fields';
import { deliverySchema, noticeSchema } from './notice';

const recipientRoles = ['party', 'court'] as const;

/** Counting stops here, where a badge says "99+". */
export const mostUnreadCounted = 100;
const unreadSchema = z.object({ unread: z.int() });

export const noticeEndpoints = {
  list: defineEndpoint({
    name: 'listNotices',
    method: 'get',
    path: '/notices',
    summary: 'Read your inbox, newest first',
    access: recipientRoles,
    input: z.object(pageInput),
    output: pageOf(noticeSchema),
  }),
  unread: defineEndpoint({
    name: 'countUnreadNotices',
    method: 'get',
    path: '/notices/unread',
    summary: 'Count the notices that you have not opened',
    access: recipientRoles,
    input: z.object({}),
    output: unreadSchema,
  }),
  /** Each field narrows it; with none, the whole inbox is marked. */
  open: defineEndpoint({
    name: 'openNotices',
    method: 'post',
    path: '/notices/open',
    summary: 'Record that you have opened notices',
    access: recipientRoles,
    input: z.object({ noticeId: idSchema, contractId: idSchema }).partial(),
    output: unreadSchema,
  }),
  deliveries: defineEndpoint({
    name: 'listDeliveries',
    method: 'get',
    path: '/contracts/{contractId}/notices',
    summary: 'See when each notice was made available, mailed and first opened',
    access: readerRoles,
    input: z.object({ contractId: idSchema, eventId: idSchema.optional(), ...pageInput }),
    output: pageOf(deliverySchema),
  }),
};
