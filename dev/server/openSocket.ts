import type { ClientEvents, ServerEvents } from '@bwalo/core/api/live';
import { io, type Socket } from 'socket.io-client';

/** Connects as the app does, but only once: a drop isn't hidden by a reconnection. */
export function openSocket(url: string, token: string) {
  const options = { transports: ['websocket'], forceNew: true, reconnection: false };
  const socket: Socket<ServerEvents, ClientEvents> = io(url, { ...options, auth: { token } });
  return new Promise<typeof socket>((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}
