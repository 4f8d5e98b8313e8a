import { chatRoutes } from '@bwalo/core/api/chat';
import type { ClientEvents, ServerEvents } from '@bwalo/core/api/live';
import { SECOND } from '@bwalo/core/rules/time';
import { io, type Socket } from 'socket.io-client';
import type { Answer, Call, Http } from './http';

const RETRY_AFTER_REFUSAL = 10 * SECOND;
const ACK_PATIENCE = 6 * SECOND;

/** Writes that the socket carries too. Each is harmless if it arrives both ways. */
const WRITE_EVENTS = new Map<string, 'message:send' | 'group:read'>([
  [chatRoutes.send.path, 'message:send'],
  [chatRoutes.markRead.path, 'group:read'],
]);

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

  /** Sends a write by the socket where it can, and by REST otherwise or if that gets no answer. */
  async function send(write: Call): Promise<Answer> {
    const event = WRITE_EVENTS.get(write.path);
    if (!event) return http.send(write);
    // With a key the server would store the answer, and so the text of a message deleted later.
    const byRest = () => http.send({ ...write, idempotencyKey: undefined });
    if (!socket.connected) return byRest();
    const input = write.input as { groupId: string };
    const ack = socket.timeout(ACK_PATIENCE).emitWithAck(event, input) as Promise<Answer>;
    return ack.catch(byRest);
  }

  return {
    socket,
    send,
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
