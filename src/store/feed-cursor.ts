import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Kept across restarts, so that a device learns of access that it lost while it was off. */
export const feedCursorSlice = createSlice({
  name: 'feedCursor',
  initialState: null as string | null,
  reducers: { advanced: (_, { payload }: PayloadAction<string>) => payload },
});
