import type { NewComment } from '@giaplai/client/contracts/comments';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '@/lang/failure';

export interface UnsentComment extends Required<NewComment> {
  contractId: string;
  createdAt: string;
  /** Set when the server said no. The text stays until its author retries or discards it. */
  refusal: Failure | null;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as UnsentComment[],
  reducers: {
    queued: (comments, { payload }: PayloadAction<UnsentComment>) => [...comments, payload],
    dropped: (comments, { payload }: PayloadAction<string>) =>
      comments.filter(({ id }) => id !== payload),
    marked: (comments, { payload }: PayloadAction<Pick<UnsentComment, 'id' | 'refusal'>>) =>
      comments.map((comment) => (comment.id === payload.id ? { ...comment, ...payload } : comment)),
  },
});
