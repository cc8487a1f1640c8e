import type { OpenedEvent } from '@giaplai/client/contracts/events';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EventFormValues } from '@/screens/events/event-form';

export interface EventDraft {
  values?: EventFormValues;
  /** Set once it has been reviewed, for the Sign screen to find. */
  reviewed?: OpenedEvent;
}

/** An event reaches the server only with its proposer's signature. Until then it is kept here. */
export const eventDraftsSlice = createSlice({
  name: 'eventDrafts',
  initialState: {} as Record<string, EventDraft>,
  reducers: {
    kept: (
      drafts,
      { payload: { form, ...draft } }: PayloadAction<EventDraft & { form: string }>,
    ) => ({ ...drafts, [form]: draft }),
    signed: (drafts, { payload: eventId }: PayloadAction<string>) =>
      Object.fromEntries(
        Object.entries(drafts).filter(
          ([, { reviewed }]) => reviewed?.statement.eventId !== eventId,
        ),
      ),
  },
});
