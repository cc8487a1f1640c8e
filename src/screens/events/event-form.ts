import type { EventForm } from '@giaplai/client/contracts/events';
import { storedFileSchema } from '@giaplai/client/files/stored-file';
import { reasonSchema } from '@giaplai/core/contracts/event-body';
import { defaultEffectiveDate } from '@giaplai/core/contracts/event-faults';
import { openClaims } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import { eventTermsSchema } from '@giaplai/core/contracts/statements';
import { parseOrRefuse, refuseUnless } from '@giaplai/core/errors/refusal';
import { dateSchema } from '@giaplai/core/fields';
import { moneySchema } from '@giaplai/core/text/money';
import { z } from 'zod';

/** In the order offered. */
export const offeredTypes = [
  'settlement',
  'appendix',
  'suspension',
  'resume',
  'termination',
  'cancellation',
  'breach_claim',
  'unilateral_termination',
] as const;

/** The last two start from the event that they close, which is the target. */
export const proposalSchema = z.object({
  type: z.enum([...offeredTypes, 'claim_withdrawal', 'call_off']),
  target: z.string().optional(),
});
export type Proposal = z.infer<typeof proposalSchema>;

export const eventFormSchema = z.object({
  effectiveDate: dateSchema,
  newValueVnd: moneySchema,
  newEndDate: dateSchema.nullable(),
  claimIds: z.array(z.string()),
  reason: reasonSchema,
  attachments: z.array(storedFileSchema),
});
export type EventFormValues = z.input<typeof eventFormSchema>;
export type ParsedEventForm = z.output<typeof eventFormSchema>;

/** Where the rules' refusals are shown. */
export const fieldOfFault = {
  effective_before_start: 'effectiveDate',
  notice_backdated: 'effectiveDate',
  resume_before_suspension: 'effectiveDate',
  end_before_start: 'newEndDate',
  required: 'claimIds',
} as const;

export function startingValues(
  { state, now }: Situation,
  { target }: Proposal,
  kept?: EventFormValues,
): EventFormValues {
  const open = openClaims(state).map(({ id }) => id);
  return {
    effectiveDate: defaultEffectiveDate(state.contract, now),
    newValueVnd: '',
    newEndDate: null,
    reason: '',
    attachments: [],
    ...kept,
    claimIds: open.filter((id) => (kept ? kept.claimIds.includes(id) : !target || id === target)),
  };
}

export function eventFormOf({ type, target }: Proposal, values: ParsedEventForm): EventForm {
  const { effectiveDate, reason, attachments, ...particulars } = values;
  refuseUnless(type !== 'settlement' || values.claimIds.length > 0, 'required');
  // The schema keeps only the fields that belong to this type.
  const terms = parseOrRefuse(eventTermsSchema, {
    ...particulars,
    type,
    claimId: target,
    scheduledEventId: target,
  });
  return { terms, effectiveDate, reason, attachments };
}
