import { id } from '@bwalo/core/api/fields';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { LiveServer, Services } from '../runtime/context';
import type { Feature } from '../runtime/feature';
import { playerRoom, watchRoom } from '../runtime/live';
import { toErrorBody } from './errors';
import type { Gate } from './serveEndpoint';

const MAX_ROOMS_OF_A_SOCKET = 200;

/** Socket.IO, with events passed between server processes through PostgreSQL. */
export function createLiveServer(databaseUrl: string, log: Logger) {
  const errorHandler = (err: Error) => log.warn({ err }, 'Live updates lost the database');
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 3 });
  pool.on('error', errorHandler);
  // The adapter neither hears its listening client's errors nor gives that client back.
  pool.on('connect', (client) =>
    client.on('error', (error) => {
      if (client.listenerCount('notification') === 0) return;
      client.removeAllListeners('notification');
      client.release(error);
    }),
  );
  const io: LiveServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 100_000,
    adapter: createAdapter(pool, { errorHandler }),
  });
  return { io, pool };
}

export function acceptSockets(services: Services, gate: Gate, features: Feature[]): void {
  services.io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    gate
      .identify(typeof token === 'string' ? token : '')
      .then((me) => gate.countPlayer((socket.data.me = me).id))
      .then(
        () => next(),
        (error: unknown) => next(new Error(toErrorBody(error, services.log).code)),
      );
  });

  services.io.on('connection', (socket) => {
    void socket.join(playerRoom(socket.data.me.id));
    socket.use((_packet, next) => {
      gate.countPlayer(socket.data.me.id).then(
        () => next(),
        () => socket.disconnect(),
      );
    });
    socket.on('watch', (watched) => {
      const { data } = id.safeParse(watched);
      if (data && socket.rooms.size < MAX_ROOMS_OF_A_SOCKET) void socket.join(watchRoom(data));
    });
    socket.on('unwatch', (watched) => {
      const { data } = id.safeParse(watched);
      if (data) void socket.leave(watchRoom(data));
    });
    for (const feature of features) feature.onSocket?.(services, socket);
  });
}
