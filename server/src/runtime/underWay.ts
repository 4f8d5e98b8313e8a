/** The handlers that are running. One outlives its connection when the client goes away. */
export function createUnderWay() {
  const runs = new Set<Promise<unknown>>();
  return {
    track:
      <Args extends unknown[], Result>(handler: (...args: Args) => Promise<Result>) =>
      (...args: Args): Promise<Result> => {
        const run = handler(...args).finally(() => runs.delete(run));
        runs.add(run);
        return run;
      },
    idle: async (): Promise<void> => {
      while (runs.size > 0) await Promise.allSettled(runs);
    },
  };
}

export type UnderWay = ReturnType<typeof createUnderWay>;
