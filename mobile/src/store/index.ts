import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';
import type { Device } from '@/services/Device';
import { createHttp, type Http } from '@/services/http';
import { createLive, type Live } from '@/services/socket';
import { api } from './api';
import { appSlice, connectionChanged, playerChanged } from './appSlice';
import { chatSlice } from './chatSlice';
import { citySlice } from './citySlice';
import { postDraftSlice } from './postDraftSlice';
import { queueSlice } from './queueSlice';
import { recentThreads } from './recentThreads';
import { savedSlice } from './savedSlice';
import { tidyPhotoFiles } from './tidyPhotoFiles';
import { uploadsSlice } from './uploadsSlice';

// With a time-out, a slow read would start the app empty and then overwrite what was stored.
const stored = (key: string, version: number) => ({
  key,
  version,
  storage: AsyncStorage,
  timeout: 0,
});

const createReducer = () =>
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

export function createStore(apiUrl: string, device: Device) {
  const http: Http = createHttp(apiUrl, device.tokenStorage, {
    onReach: (isOnline) => {
      if (isOnline !== store.getState().app.isOnline) store.dispatch(connectionChanged(isOnline));
    },
    onTokens: (tokens) => {
      const playerId = tokens?.playerId ?? null;
      if (playerId && playerId !== store.getState().app.playerId)
        store.dispatch(api.util.resetApiState());
      store.dispatch(playerChanged(playerId));
    },
  });
  const extraArgument: Clients = { http, live: createLive(http), photoFiles: device.photoFiles };
  const store = configureStore({
    reducer: createReducer(),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware, tidyPhotoFiles(device)),
  });
  const persistor = persistStore(store, null, () => void http.restoreTokens());
  return { store, persistor };
}

interface Clients {
  http: Http;
  live: Live;
  photoFiles: Device['photoFiles'];
}
export type State = ReturnType<ReturnType<typeof createReducer>>;
export type Thunk<Result = void> = ThunkAction<Result, State, Clients, UnknownAction>;

export const useAppSelector = useSelector.withTypes<State>();
export const useAppDispatch =
  useDispatch.withTypes<ReturnType<typeof createStore>['store']['dispatch']>();

export const useClients = (): Clients =>
  useAppDispatch()((_dispatch, _getState, clients) => clients);
export const useIsOnline = (): boolean => useAppSelector((state) => state.app.isOnline);
