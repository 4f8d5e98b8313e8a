import { chatRoutes } from '@bwalo/core/api/chat';
import { onTestFinished } from 'vitest';
import { openSocket } from '../../dev/server/openSocket';
import { server } from './serverPerFile';

/** A group of four new players, owned by the first. */
export async function newGroup() {
  const players = await server.newFour();
  const memberIds = players.slice(1).map(({ id }) => id);
  const { id } = await players[0].call(chatRoutes.create, { name: 'Thursday padel', memberIds });
  const read = (by, query = {}) => by.call(chatRoutes.messages, { groupId: id, ...query });
  return {
    id,
    players,
    read,
    say: (by, text, more = {}) => by.call(chatRoutes.send, { groupId: id, text, ...more }),
    /** Oldest first. */
    textsFor: async (by) =>
      (await read(by, { limit: 100 })).items.map(({ text }) => text).reverse(),
    listedFor: async (by) =>
      (await by.call(chatRoutes.list, {})).items.find((one) => one.id === id),
  };
}

/** A player's socket, which notes what it hears until the test ends. */
export async function listenAs(player, url = server.url) {
  const socket = await openSocket(url, player.tokens.accessToken);
  onTestFinished(() => void socket.disconnect());
  const events = [];
  socket.onAny((name, ...args) => events.push({ name, args }));
  const heard = (wanted) => events.filter(({ name }) => name === wanted).map(({ args }) => args);
  return { socket, heard, texts: () => heard('message:new').map(([{ text }]) => text) };
}
