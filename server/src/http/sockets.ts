import { id } from '@bwalo/core/api/fields';
import { TOPICS } from '@bwalo/core/api/live';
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

/** The adapter neither hears its listening client's errors nor gives that client back. */
function tendListeningClient(pool: pg.Pool, onListeningAgain: () => void): void {
  let wasLost = false;
  pool.on('connect', (client) => {
    const isListening = () => client.listenerCount('notification') > 0;
    client.on('error', (error) => {
      if (!isListening()) return;
      wasLost = true;
      client.removeAllListeners('notification');
      client.release(error);
    });
    // Its one query is the LISTEN.
    client.on('drain', () => {
      if (!wasLost || !isListening()) return;
      wasLost = false;
      onListeningAgain();
    });
  });
}

/** Socket.IO, with events passed between server processes through PostgreSQL. */
export function createLiveServer(databaseUrl: string, log: Logger) {
  const errorHandler = (err: Error) => log.warn({ err }, 'Live updates lost the database');
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 3,
    application_name: 'bwalo live',
  });
  pool.on('error', errorHandler);
  const io: LiveServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 100_000,
    adapter: createAdapter(pool, { errorHandler }),
  });
  // Other processes' events were lost in the meantime, so this one's apps catch up by REST.
  tendListeningClient(pool, () => io.local.emit('changed', [...TOPICS]));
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
    // Some counts wait for the database, and later packets mustn't overtake those.
    let turn = Promise.resolve();
    socket.use((_packet, next) => {
      const isAllowed = gate.countPlayer(socket.data.me.id).then(
        () => true,
        () => void socket.disconnect(),
      );
      turn = turn.then(async () => {
        if (await isAllowed) next();
      });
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
