import { chatRoutes } from '@bwalo/core/api/chat';
import { id } from '@bwalo/core/api/fields';
import type { SocketAnswer } from '@bwalo/core/api/live';
import { z } from 'zod';
import { toErrorBody } from '../../http/errors';
import {
  inTransaction,
  type LiveSocket,
  type PlayerTx,
  type Services,
} from '../../runtime/context';
import { readViewer } from '../auth/identify';
import { markRead, sendMessage } from './messages';
import { getHead } from './views';

const groupToJoin = z.union([id, z.object({ groupId: id }).transform(({ groupId }) => groupId)]);

const isAck = (value: unknown): value is (answer: SocketAnswer<unknown>) => void =>
  typeof value === 'function';

export function serveChatEvents(services: Services, socket: LiveSocket): void {
  // One at a time, so that messages emitted in a burst are saved in that order.
  let turn = Promise.resolve();

  function handler<Input>(
    schema: z.ZodType<Input>,
    service: (tx: PlayerTx, input: Input) => Promise<unknown>,
  ) {
    async function answer(payload: unknown): Promise<SocketAnswer<unknown>> {
      try {
        const input = schema.parse(payload);
        // The socket may have been opened before a suspension or a change of name.
        const me = await readViewer(services, socket.data.me.id);
        const data = await inTransaction(services, (tx) => service({ ...tx, me }, input));
        return { data: data ?? {} };
      } catch (error) {
        return { error: toErrorBody(error, services.log) };
      }
    }
    return (...args: unknown[]) => {
      turn = turn
        .then(services.finishBeforeStop(() => answer(args[0])))
        .then((given) => args.findLast(isAck)?.(given));
    };
  }

  socket
    .on('group:join', handler(groupToJoin, getHead))
    .on('group:read', handler(chatRoutes.markRead.input, markRead))
    .on('message:send', handler(chatRoutes.send.input, sendMessage));
}
