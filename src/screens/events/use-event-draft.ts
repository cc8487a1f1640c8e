import type { OpenedEvent } from '@giaplai/client/contracts/events';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { eventDraftsSlice } from '@/store/event-drafts';
import { useAppStore } from '@/store/hooks';
import {
  eventFormSchema,
  startingValues,
  type EventFormValues,
  type ParsedEventForm,
  type Proposal,
} from './event-form';

export interface EventDraftForm {
  form: UseFormReturn<EventFormValues, unknown, ParsedEventForm>;
  /** Leaves the reviewed event where the Sign screen finds it. */
  keep(reviewed: OpenedEvent): void;
}

/** A form that is kept as it is typed, so that leaving it loses nothing. */
export function useEventDraft(situation: Situation, proposal: Proposal): EventDraftForm {
  const store = useAppStore();
  const { contract, events } = situation.state;
  const name = [contract.id, proposal.type, proposal.target].join(' ');
  const draft = store.getState().kept.eventDrafts[name];
  const wasSigned = events.some(({ id }) => id === draft?.reviewed?.statement.eventId);
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: startingValues(situation, proposal, wasSigned ? undefined : draft?.values),
  });
  const { getValues, subscribe } = form;
  const keep = useCallback(
    (reviewed?: OpenedEvent) => {
      // The store freezes what it is given, and the form goes on changing its own.
      const values = structuredClone(getValues());
      store.dispatch(eventDraftsSlice.actions.kept({ form: name, values, reviewed }));
    },
    [store, name, getValues],
  );
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => keep() }),
    [subscribe, keep],
  );
  return { form, keep };
}
