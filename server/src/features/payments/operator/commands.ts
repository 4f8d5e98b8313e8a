import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { formatDayTime, HOUR, later } from '@bwalo/core/rules/time';
import { Argument } from 'commander';
import sql from 'sql-template-tag';
import { columnsOf, selectRows } from '../../../db/query';
import { type Ctx, readContext } from '../../../runtime/context';
import type { Feature } from '../../../runtime/feature';
import { conflict, notFound } from '../../../runtime/refusal';
import { findNamedShare } from '../shares/views';
import { Transfer } from '../Transfer';
import { applyOutcome } from '../transfers/applyOutcome';
import { checkBooks } from './books';

const asLine = (transfer: Transfer) => ({
  reference: transfer.reference,
  kind: transfer.kind,
  wallet: transfer.phone,
  asked: transfer.amountMwk,
  moved: transfer.movedMwk,
  state: transfer.state,
  note: transfer.attention ?? transfer.failure,
  started: formatDayTime(transfer.createdAt),
});

async function findTransfer(ctx: Ctx, typed: string): Promise<Transfer> {
  const reference = typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
  const transfer = await ctx.db.findOneBy(Transfer, { reference });
  if (!transfer) throw notFound('reference');
  return transfer;
}

async function showReference(ctx: Ctx, reference: string): Promise<void> {
  const { shareId } = await findTransfer(ctx, reference);
  const share = await findNamedShare(ctx, sql`s.id = ${shareId}`);
  const { payerName, payeeName, amountMwk, description, status } = share;
  console.log(
    `${payerName} to ${payeeName}, ${formatKwacha(amountMwk)} for ${description}: ${status}`,
  );
  console.table(
    (await ctx.db.find(Transfer, { where: { shareId }, order: { id: 'ASC' } })).map(asLine),
  );
}

async function showAttention(ctx: Ctx): Promise<void> {
  // A refused payout is replaced by a new transfer, so its wait counts from the first attempt.
  const anHourAgo = later(ctx.now, -HOUR);
  const transfers = await selectRows<Transfer>(
    ctx,
    sql`SELECT ${columnsOf(ctx, Transfer, 't')} FROM transfers t
        WHERE (attention IS NOT NULL AND reviewed_at IS NULL)
          OR (state = 'open' AND (created_at < ${anHourAgo} OR collection_id IN (
            SELECT collection_id FROM transfers WHERE state = 'failed' AND created_at < ${anHourAgo})))
        ORDER BY id`,
  );
  if (transfers.length === 0) console.log('No transfer needs attention.');
  else console.table(transfers.map(asLine));
}

const VERDICTS = {
  paid: { state: 'paid' },
  failed: { state: 'failed', reason: 'other' },
  reversed: { state: 'reversed' },
} as const;

async function resolve(ctx: Ctx, typed: string, verdict: keyof typeof VERDICTS | 'reviewed') {
  const { id, reference, state } = await findTransfer(ctx, typed);
  if (verdict === 'reviewed') {
    await ctx.db.update(Transfer, { id }, { reviewedAt: ctx.now });
  } else {
    await applyOutcome(ctx, reference, VERDICTS[verdict]);
    if ((await findTransfer(ctx, reference)).state !== verdict) {
      throw conflict(`That transfer is ${state}, so it can't become ${verdict}.`);
    }
  }
  await showReference(ctx, reference);
}

async function showBooks(ctx: Ctx): Promise<void> {
  const books = await checkBooks(ctx);
  if (!books) return console.log('No money has moved yet.');
  const { exceptions, ...totals } = books;
  console.table({ MWK: totals });
  if (exceptions.length > 0) console.table(exceptions);
  if (exceptions.some(({ balances }) => !balances)) throw conflict("The books don't balance.");
  console.log(`The books balance, with a loss of ${formatKwacha(totals.loss)}.`);
}

export const addMoneyCommands: Feature['commands'] = (program, services) => {
  const context = async () => readContext(await services());
  program
    .command('reference <reference>')
    .description('show the share behind a reference, with all of its transfers')
    .action(async (reference: string) => showReference(await context(), reference));
  program
    .command('transfers')
    .description('list reversals, wrong amounts and transfers still open after an hour')
    .action(async () => showAttention(await context()));
  program
    .command('resolve <reference>')
    .addArgument(new Argument('<verdict>').choices([...Object.keys(VERDICTS), 'reviewed']))
    .description("end a transfer as the provider's statement has it, or take it off the list")
    .action(async (reference: string, verdict: Parameters<typeof resolve>[2]) =>
      resolve(await context(), reference, verdict),
    );
  program
    .command('books')
    .description('check that every collected kwacha is accounted for')
    .action(async () => showBooks(await context()));
};
