import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountForgotten, playerChanged } from './appSlice';

/** Stored on the phone: a change to this shape needs a new version and a migration in `index.ts`. */
export interface PostDraft {
  text: string;
  photoUrls: string[];
  clubId: string | null;
}

const initialState = { ownerId: null as string | null, draft: null as PostDraft | null };

/** The post being written. Android often ends the app while its camera is in front. */
export const postDraftSlice = createSlice({
  name: 'postDraft',
  initialState,
  reducers: {
    postDrafted(state, { payload }: PayloadAction<PostDraft | null>) {
      state.draft = payload?.text.trim() || payload?.photoUrls.length ? payload : null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountForgotten, () => initialState)
      .addCase(playerChanged, (state, { payload: ownerId }) =>
        ownerId && ownerId !== state.ownerId ? { ownerId, draft: null } : state,
      ),
});

export const { postDrafted } = postDraftSlice.actions;
