import { z } from 'zod';
import { dateSchema, emailSchema, failsAs, idSchema, instantSchema, lineSchema } from '../fields';
import { captureKindSchema } from './capture';
import { cardHolderSchema, checkSchema } from './findings';
import { kycReasonSchema } from './reasons';
import { kycSessionSchema } from './session';
import { roomStateSchema, slotSchema } from './video';

export const caseSummarySchema = kycSessionSchema
  .pick({ id: true, method: true, status: true, createdAt: true })
  .extend({ fullName: z.string(), email: emailSchema, checks: z.array(checkSchema) });
export type CaseSummary = z.infer<typeof caseSummarySchema>;

/** A KYC session as an operator sees it. */
export const deskCaseSchema = kycSessionSchema.extend({
  ...caseSummarySchema.shape,
  holder: cardHolderSchema.nullable(),
  /** The addresses of other accounts that the same card verifies. */
  otherAccounts: z.array(z.string()),
  captures: z.array(z.object({ id: idSchema, kind: captureKindSchema })),
  views: z.array(z.object({ operatorName: z.string(), pictures: z.int(), lastAt: instantSchema })),
  call: z
    .object({ startsAt: instantSchema, room: roomStateSchema, isMine: z.boolean() })
    .nullable(),
  decidedByName: z.string().nullable(),
  eraseAt: instantSchema.nullable(),
});
export type DeskCase = z.infer<typeof deskCaseSchema>;

export const deskSlotSchema = slotSchema.extend({
  sessionId: idSchema.nullable(),
  fullName: z.string().nullable(),
});
export type DeskSlot = z.infer<typeof deskSlotSchema>;

const typedNumber = z.string(failsAs('required')).overwrite((text) =>
  text
    .normalize('NFKC')
    .replace(/[\s.-]/g, '')
    .toUpperCase(),
);

/** What the operator read from the document that was shown in a call. */
export const shownDocumentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('card'),
    number: typedNumber.regex(/^\d{12}$/, failsAs('id_number_invalid')),
  }),
  z.object({
    type: z.literal('passport'),
    number: typedNumber.regex(/^[A-Z\d]{5,11}$/, failsAs('passport_number_invalid')),
  }),
]);
export type ShownDocument = z.infer<typeof shownDocumentSchema>;

export const rejectionSchema = z.object({
  reason: z.enum(kycReasonSchema.options, failsAs('required')),
  note: lineSchema(0, 500).default(''),
});

/** "9", "9:00", "9.00" and "9h" all give 09:00. */
const quarterHour = z
  .string(failsAs('slot_time_invalid'))
  .overwrite((text) =>
    text
      .replace(/\s/g, '')
      .replace(
        /^(\d\d?)[:.hg]?(\d\d)?$/i,
        (_, hour: string, minute = '00') => `${hour.padStart(2, '0')}:${minute}`,
      ),
  )
  .regex(/^(([01]\d|2[0-3]):(00|15|30|45)|24:00)$/, failsAs('slot_time_invalid'));

/** A stretch of one day, in Vietnam's time. */
export const workingHoursSchema = z
  .object({ date: dateSchema, from: quarterHour, to: quarterHour })
  .refine(({ from, to }) => from < to, { ...failsAs('slot_range_invalid'), path: ['to'] });
export type WorkingHours = z.infer<typeof workingHoursSchema>;
