import type { DueJob, Services } from './context';

// Runs of one job overlap, so that a slow provider call doesn't hold up the next payment.
const MAX_RUNS_OF_A_JOB = 6;

export function createDueWork(services: Services, jobs: Map<string, DueJob>) {
  const runs = new Map<Promise<void>, string>();
  const waiting = new Set<string>();
  let stopped = false;

  async function drain(job: string) {
    while (!stopped && (await jobs.get(job)?.(services)));
  }

  function wake(job: string) {
    if ([...runs.values()].filter((running) => running === job).length >= MAX_RUNS_OF_A_JOB) {
      waiting.add(job);
      return;
    }
    const run = drain(job)
      .catch((err: unknown) => services.log.error({ err, job }, 'Due work failed'))
      .finally(() => {
        runs.delete(run);
        if (waiting.delete(job)) wake(job);
      });
    runs.set(run, job);
  }

  async function idle() {
    while (runs.size > 0) await Promise.all(runs.keys());
  }

  function stop() {
    stopped = true;
    return idle();
  }

  return { wake, wakeAll: () => [...jobs.keys()].forEach(wake), idle, stop };
}
