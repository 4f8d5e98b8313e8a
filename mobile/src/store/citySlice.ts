import type { City } from '@bwalo/core/rules/cities';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountForgotten } from './appSlice';

/** Where the player looks for games. It isn't stored, so a trip doesn't outlast a restart. */
interface CityState {
  located?: City;
  chosen?: City;
}

const initialState: CityState = {};

export const citySlice = createSlice({
  name: 'city',
  initialState,
  reducers: {
    cityLocated(state, { payload }: PayloadAction<City>) {
      state.located = payload;
    },
    cityChosen(state, { payload }: PayloadAction<City>) {
      state.chosen = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(accountForgotten, () => initialState),
});

export const { cityLocated, cityChosen } = citySlice.actions;
