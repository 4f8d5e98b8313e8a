import { createScratchDatabase } from '../../../dev/server/database';
import { checkBooks } from '../../src/features/payments/operator/books';
import { readContext } from '../../src/runtime/context';
import { openServices } from '../../src/services';
import { playHistory } from './history';

/** Plays the histories of these seeds on a new database, after an optional change to its schema. */
export async function simulate(seeds: number[], sabotage?: string) {
  const database = await createScratchDatabase();
  let time = Date.UTC(2027, 0, 7);
  const clock = { now: () => new Date(time), advance: (ms) => (time += ms) };
  const config = {
    databaseUrl: database.url,
    publicUrl: 'https://bwalo.test',
    tokenSecret: 'simulated',
    logLevel: 'silent',
  };
  const { services, close } = await openServices({ config, clock });

  const tally = { histories: seeds.length, transfers: 0, crashes: 0, faults: [] };
  try {
    if (sabotage) await services.dataSource.query(sabotage);
    for (const seed of seeds) {
      const faults = await playHistory(services, seed, tally).catch((error) => [error.stack]);
      tally.faults.push(...faults.map((fault) => `seed ${seed}: ${fault}`));
    }
    if ((await checkBooks(readContext(services)))?.exceptions.length)
      tally.faults.push("the books don't balance");
    return tally;
  } finally {
    await close();
    await database.drop();
  }
}

export const seedsFrom = (first: number, count: number) =>
  Array.from({ length: count }, (_, index) => first + index);
