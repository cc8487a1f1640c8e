import { eventDraftsSlice } from './event-drafts';
import { feedCursorSlice } from './feed-cursor';
import { outboxSlice } from './outbox-slice';
import { typedTextSlice } from './typed-text';
import { unsentSlice } from './unsent-slice';

/**
 * What the person made and has not sent, at `state.kept`. It is stored encrypted, outlives an
 * expired session and goes at sign-out. These files load before sign-in, so keep them light.
 */
export const keptReducers = {
  feedCursor: feedCursorSlice.reducer,
  typedText: typedTextSlice.reducer,
  outbox: outboxSlice.reducer,
  unsent: unsentSlice.reducer,
  eventDrafts: eventDraftsSlice.reducer,
};
