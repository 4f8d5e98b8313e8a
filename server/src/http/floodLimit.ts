import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';
import { limitReached } from '../runtime/refusal';

// A process adds to the shared count in steps, which spares most requests a database write.
const SHARING_STEP = 20;

function floodLimit(dataSource: DataSource, keyPrefix: string, duration: number, message: string) {
  const limit = { keyPrefix, duration, points: 600 };
  const own = new RateLimiterMemory(limit);
  const shared = new RateLimiterPostgres({
    ...limit,
    storeClient: dataSource,
    storeType: 'typeorm',
    tableName: 'flood_counts',
    tableCreated: true,
  });
  return async (key: string): Promise<void> => {
    try {
      const { consumedPoints } = await own.consume(key);
      if (consumedPoints % SHARING_STEP === 0) await shared.consume(key, SHARING_STEP);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      await own.block(key, Math.max(1, error.msBeforeNext) / 1000);
      throw limitReached(message);
    }
  };
}

export const createFloodLimits = (dataSource: DataSource) => ({
  countPlayer: floodLimit(
    dataSource,
    'player',
    60,
    'That is more than 600 requests in a minute. Wait a moment.',
  ),
  countSignIn: floodLimit(
    dataSource,
    'address',
    3600,
    'Your network has sent more than 600 sign-in requests in an hour. Try again later.',
  ),
});
export type FloodLimits = ReturnType<typeof createFloodLimits>;
