import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { api } from './api';
import { appSlice } from './appSlice';
import { chatSlice } from './chatSlice';
import { citySlice } from './citySlice';
import { postDraftSlice } from './postDraftSlice';
import { queueSlice } from './queueSlice';
import { recentThreads } from './recentThreads';
import { savedSlice } from './savedSlice';
import { uploadsSlice } from './uploadsSlice';

// With a time-out, a slow read would start the app empty and then overwrite what was stored.
const stored = (key: string, version: number) => ({
  key,
  version,
  storage: AsyncStorage,
  timeout: 0,
});

export const createReducer = () =>
  combineReducers({
    app: appSlice.reducer,
    api: api.reducer,
    city: citySlice.reducer,
    uploads: uploadsSlice.reducer,
    postDraft: persistReducer(stored('bwalo.postDraft', 1), postDraftSlice.reducer),
    saved: persistReducer(stored('bwalo.saved', 1), savedSlice.reducer),
    queue: persistReducer(stored('bwalo.queue', 1), queueSlice.reducer),
    chats: persistReducer(
      { ...stored('bwalo.chats', 1), transforms: [recentThreads] },
      chatSlice.reducer,
    ),
  });

export type State = ReturnType<ReturnType<typeof createReducer>>;
