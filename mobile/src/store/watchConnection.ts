import { SECOND } from '@bwalo/core/rules/time';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Thunk } from '.';
import { connectionChanged } from './appSlice';
import { sendQueue } from './sendQueue';

const RETRY_INTERVAL = 5 * SECOND;

/** A phone with signal but no bundle is offline too, so only an answer from Bwalo counts as online. */
export const watchConnection =
  (): Thunk<() => void> =>
  (dispatch, getState, { http }) => {
    function retry() {
      if (AppState.currentState === 'background') return;
      void (getState().app.isOnline ? dispatch(sendQueue()) : http.request({ url: '/health' }));
    }

    configure({ reachabilityUrl: `${http.baseURL}/health`, reachabilityShouldRun: () => false });
    const stopListening = addEventListener(({ isConnected }) => {
      if (isConnected === false) dispatch(connectionChanged(false));
      else retry();
    });
    const timer = setInterval(retry, RETRY_INTERVAL);
    return () => {
      stopListening();
      clearInterval(timer);
    };
  };
