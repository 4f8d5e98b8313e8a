import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { seedsFrom, simulate } from './simulate';

const [count = 10_000, first = 0] = process.argv.slice(2).map(Number);

if (process.env.SIMULATION_LANE) {
  process.send(await simulate(seedsFrom(first, count)), () => process.exit());
} else {
  const perLane = Math.ceil(count / availableParallelism());
  const lanes = await Promise.all(
    seedsFrom(0, Math.ceil(count / perLane)).map(async (lane) => {
      const range = [Math.min(perLane, count - lane * perLane), first + lane * perLane].map(String);
      const child = fork(new URL(import.meta.url), range, {
        env: { ...process.env, SIMULATION_LANE: '1' },
      });
      return (await once(child, 'message'))[0];
    }),
  );
  const total = (name) => lanes.reduce((sum, lane) => sum + lane[name], 0);
  const faults = lanes.flatMap((lane) => lane.faults);
  for (const fault of faults) console.log(fault);
  console.log(
    `${total('histories')} histories, ${total('transfers')} transfers, ${total('crashes')} crashes, ${faults.length} faults`,
  );
  process.exitCode = faults.length > 0 ? 1 : 0;
}
