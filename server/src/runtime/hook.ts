import type { DataSource } from 'typeorm';
import type { Ctx, Services, Tx } from './context';

/** Connects one listener to one server. */
export type Wiring = (services: Services) => void;

/** How a lower feature tells higher ones. Listeners run in turn, in the caller's transaction. */
export function defineHook<Event, Answer = void, Context extends Ctx = Tx>() {
  type Listener = (context: Context, event: Event) => Promise<Answer>;
  const byServer = new WeakMap<DataSource, Listener[]>();
  return {
    on:
      (listener: Listener): Wiring =>
      ({ dataSource }) =>
        void byServer.set(dataSource, [...(byServer.get(dataSource) ?? []), listener]),

    async fire(context: Context, event: Event): Promise<Answer[]> {
      const answers: Answer[] = [];
      for (const listener of byServer.get(context.dataSource) ?? []) {
        answers.push(await listener(context, event));
      }
      return answers;
    },
  };
}
