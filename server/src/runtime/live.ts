import type { Topic } from '@bwalo/core/api/live';
import type { EntityManager } from 'typeorm';
import type { Tx } from './context';

export const playerRoom = (userId: string) => `player:${userId}`;
export const watchRoom = (id: string) => `watch:${id}`;

const unsent = new WeakMap<EntityManager, { rooms: Set<string>; topics: Set<Topic> }>();

/** Has these players' open apps refetch. A transaction sends one event, once it has committed. */
export function refreshPlayers(tx: Tx, userIds: (string | null)[], topics: Topic[]): void {
  const batch = unsent.get(tx.db) ?? { rooms: new Set<string>(), topics: new Set<Topic>() };
  if (!unsent.has(tx.db)) {
    unsent.set(tx.db, batch);
    // With no room named, Socket.IO would tell everyone.
    tx.afterCommit(
      () => batch.rooms.size > 0 && tx.io.to([...batch.rooms]).emit('changed', [...batch.topics]),
    );
  }
  for (const userId of userIds) if (userId) batch.rooms.add(playerRoom(userId));
  for (const topic of topics) batch.topics.add(topic);
}

/** Has every app that watches something public refetch. */
export function refreshWatchers(tx: Tx, id: string, topics: Topic[]): void {
  tx.afterCommit(() => tx.io.to(watchRoom(id)).emit('changed', topics));
}
