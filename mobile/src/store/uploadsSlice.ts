import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '@/services/http';
import { accountForgotten } from './appSlice';

/** Has one of its fields: it is under way, or done, or it failed. */
export interface Upload {
  /** From 0 to 1. */
  progress?: number;
  url?: string;
  error?: ApiError;
}

/** By the URI of the file on the phone. */
const initialState: Record<string, Upload> = {};

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadChanged(state, { payload }: PayloadAction<Upload & { uri: string }>) {
      const { uri, ...upload } = payload;
      state[uri] = upload;
    },
  },
  extraReducers: (builder) => builder.addCase(accountForgotten, () => initialState),
});

export const { uploadChanged } = uploadsSlice.actions;
