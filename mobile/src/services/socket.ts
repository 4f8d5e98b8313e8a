import type { ClientEvents, ServerEvents } from '@bwalo/core/api/live';
import { SECOND } from '@bwalo/core/rules/time';
import { io, type Socket } from 'socket.io-client';
import type { Http } from './http';

const RETRY_AFTER_REFUSAL = 10 * SECOND;

export function createLive(http: Http) {
  const socket: Socket<ServerEvents, ClientEvents> = io(http.baseURL, {
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelayMax: 30 * SECOND,
    auth: (send) => send({ token: http.currentTokens()?.accessToken }),
  });
  let isWanted = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const connectIn = (ms: number) => {
    if (isWanted) retry = setTimeout(() => socket.connect(), ms);
  };

  // Socket.IO retries by itself only when it was the network, not the server, that said no.
  socket.on('connect_error', ({ message }) => {
    if (socket.active) return;
    if (message !== 'unauthorized') return connectIn(RETRY_AFTER_REFUSAL);
    void http.refresh().then(({ error }) => connectIn(error ? RETRY_AFTER_REFUSAL : 0));
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') connectIn(SECOND);
  });

  return {
    socket,
    /** Stays connected until the returned function is called. */
    open: () => {
      isWanted = true;
      socket.connect();
      return () => {
        isWanted = false;
        clearTimeout(retry);
        socket.disconnect();
      };
    },
  };
}
export type Live = ReturnType<typeof createLive>;
