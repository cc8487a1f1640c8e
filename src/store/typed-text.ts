import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const typedTextSlice = createSlice({
  name: 'typedText',
  initialState: {} as Partial<Record<string, string>>,
  reducers: {
    typed(texts, { payload }: PayloadAction<{ key: string; text: string }>) {
      texts[payload.key] = payload.text || undefined;
    },
  },
});
