import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Work } from '@/screens/compose/work';

/** Drafts and revisions, by contract, for as long as the server does not have them. */
export const unsentSlice = createSlice({
  name: 'unsent',
  initialState: {} as Partial<Record<string, Work>>,
  reducers: {
    kept: (all, { payload }: PayloadAction<Work>) => ({ ...all, [payload.contractId]: payload }),
    forgotten: (all, { payload }: PayloadAction<string>) => ({ ...all, [payload]: undefined }),
  },
});
