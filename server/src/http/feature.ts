import { Foundations1799000000000 } from '../db/migrations/1799000000000-Foundations';
import { CoreJob1799360214096 } from '../db/migrations/1799360214096-CoreJob';
import type { Feature } from '../runtime/feature';
import { forgetOldKeys } from './idempotency';
import { IdempotencyKey } from './IdempotencyKey';

export const http: Feature = {
  entities: [IdempotencyKey],
  migrations: [Foundations1799000000000, CoreJob1799360214096],
  dueJobs: { forgetOldKeys },
};
