import { later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { columnsOf, selectRows } from '../../../db/query';
import type { Outcome } from '../../../gateways/mobileMoney';
import { type Ctx, type DueJob, readContext } from '../../../runtime/context';
import { LEASE, withProviderTimeout } from '../../../runtime/timeout';
import { Transfer } from '../Transfer';
import { applyOutcome } from './applyOutcome';
import { NOT_FOUND_GRACE } from './collectionOutcome';

const BATCH = 20;

async function askProvider({ mobileMoney, now }: Ctx, transfer: Transfer): Promise<Outcome> {
  const { reference, phone, amountMwk } = transfer;
  const request = { reference, phone, amountMwk };
  const isCollection = transfer.kind === 'collection';
  const send = () =>
    withProviderTimeout(isCollection ? mobileMoney.collect(request) : mobileMoney.payOut(request));
  if (transfer.claims === 1) return send();

  const kind = isCollection ? 'collect' : 'payout';
  const outcome = await withProviderTimeout(mobileMoney.check({ ...request, kind }));
  const neverArrived =
    outcome.state === 'not_found' && transfer.state === 'open' && !transfer.isAcknowledged;
  const isTooLateToPrompt = isCollection && later(transfer.createdAt, NOT_FOUND_GRACE) <= now;
  return neverArrived && !isTooLateToPrompt ? send() : outcome;
}

export const moveDueTransfers: DueJob = async (services) => {
  const ctx = readContext(services);
  const claimed = await selectRows<Transfer>(
    ctx,
    sql`WITH due AS (
          SELECT id FROM transfers WHERE next_check_at <= ${ctx.now}
          ORDER BY next_check_at LIMIT ${BATCH} FOR UPDATE SKIP LOCKED
        ), claimed AS (
          UPDATE transfers t SET claims = claims + 1, next_check_at = ${later(ctx.now, LEASE)}
          FROM due WHERE t.id = due.id RETURNING ${columnsOf(ctx, Transfer, 't')}
        ) SELECT * FROM claimed ORDER BY id`,
  );
  await Promise.all(
    claimed.map(async (transfer) => {
      const { reference } = transfer;
      const outcome = await askProvider(ctx, transfer).catch((err: unknown) => {
        ctx.log.warn({ err, reference }, 'The provider gave no answer');
        return null;
      });
      await applyOutcome(services, reference, outcome).catch((err: unknown) => {
        ctx.log.error({ err, reference }, 'An outcome was not recorded');
      });
    }),
  );
  return claimed.length === BATCH;
};
