import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { persistStore } from 'redux-persist';
import type { Device } from '@/services/Device';
import { createHttp, type Http } from '@/services/http';
import { createLive, type Live } from '@/services/socket';
import { api } from './api';
import { connectionChanged, playerChanged } from './appSlice';
import { createReducer, type State } from './reducer';
import { tidyPhotoFiles } from './tidyPhotoFiles';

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
export type Thunk<Result = void> = ThunkAction<Result, State, Clients, UnknownAction>;

export const useAppSelector = useSelector.withTypes<State>();
export const useAppDispatch =
  useDispatch.withTypes<ReturnType<typeof createStore>['store']['dispatch']>();

export const useClients = (): Clients =>
  useAppDispatch()((_dispatch, _getState, clients) => clients);
export const useIsOnline = (): boolean => useAppSelector((state) => state.app.isOnline);
