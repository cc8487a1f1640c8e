import { feedCursorSlice } from './feed-cursor';
import { typedTextSlice } from './typed-text';

/**
 * What the person made and has not sent, at `state.kept`. It is stored encrypted, outlives an
 * expired session and goes at sign-out. These files load before sign-in, so keep them light.
 */
export const keptReducers = {
  feedCursor: feedCursorSlice.reducer,
  typedText: typedTextSlice.reducer,
};
