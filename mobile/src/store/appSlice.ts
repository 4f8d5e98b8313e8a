import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Everything that the phone holds for an account is to go. */
export const accountForgotten = createAction('app/accountForgotten');

interface AppState {
  /** Undefined until the stored tokens have been read; null when signed out. */
  playerId?: string | null;
  isOnline: boolean;
  payingShareId: string | null;
}

const initialState: AppState = { isOnline: true, payingShareId: null };

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    playerChanged(state, { payload }: PayloadAction<string | null>) {
      if (state.playerId !== payload) state.payingShareId = null;
      state.playerId = payload;
    },
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    paymentSheetSet(state, { payload }: PayloadAction<string | null>) {
      state.payingShareId = payload;
    },
  },
});

export const { playerChanged, connectionChanged, paymentSheetSet } = appSlice.actions;
