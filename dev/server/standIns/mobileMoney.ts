import { createHmac } from 'node:crypto';
import { later, SECOND } from '@bwalo/core/rules/time';
import type {
  MobileMoneyGateway,
  Outcome,
  TransferRequest,
} from '@bwalo/server/gateways/mobileMoney';
import type { Clock } from '@bwalo/server/runtime/context';
import type pg from 'pg';

export const BEHAVIOURS = ['normal', 'waiting', 'decline', 'no_callback', 'lost_reply'] as const;
export type Behaviour = (typeof BEHAVIOURS)[number];

interface Movement extends TransferRequest {
  kind: 'collect' | 'payout';
  state: 'pending' | 'paid' | 'failed';
}

const BEHAVIOUR = `coalesce(
  (SELECT behaviour FROM dev.wallets w WHERE w.phone = m.phone AND m.kind = 'collect'), 'normal')`;

function outcomeOf(movement: Movement | undefined): Outcome {
  if (!movement) return { state: 'not_found' };
  if (movement.state !== 'failed') return { state: movement.state };
  return {
    state: 'failed',
    reason: movement.amountMwk % 100 === 13 ? 'insufficient_funds' : 'declined',
  };
}

/** A provider that answers after about a second: paid, or failed for an amount ending in 13. */
export function createMobileMoneyStandIn(store: pg.Pool, clock: Clock, secret: string) {
  const sign = (body: string | Buffer) => createHmac('sha256', secret).update(body).digest('hex');
  const select = async (text: string, values: unknown[] = []) =>
    (await store.query<Movement & { behaviour: Behaviour }>(text, values)).rows;
  const find = async (reference: string) =>
    (
      await select(`SELECT *, ${BEHAVIOUR} AS behaviour FROM dev.money m WHERE reference = $1`, [
        reference,
      ])
    )[0];

  const decideDue = () =>
    store.query(
      `UPDATE dev.money m SET state = CASE
         WHEN kind = 'collect' AND ("amountMwk" % 100 = 13 OR ${BEHAVIOUR} = 'decline') THEN 'failed'
         ELSE 'paid' END
       WHERE NOT is_reported AND state = 'pending' AND at <= $1 AND ${BEHAVIOUR} <> 'waiting'`,
      [later(clock.now(), -SECOND)],
    );

  async function take(kind: Movement['kind'], { reference, phone, amountMwk }: TransferRequest) {
    await store.query(
      `INSERT INTO dev.money (reference, kind, phone, "amountMwk", state, at)
       VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
      [reference, kind, phone, amountMwk, kind === 'collect' ? 'pending' : 'paid', clock.now()],
    );
    const movement = await find(reference);
    if (movement?.behaviour === 'lost_reply') throw new Error('The reply was lost');
    return outcomeOf(movement);
  }

  const gateway: MobileMoneyGateway = {
    collect: (request) => take('collect', request),
    payOut: (request) => take('payout', request),
    check: ({ reference }) =>
      decideDue()
        .then(() => find(reference))
        .then(outcomeOf),
    readCallback: ({ headers, body }) =>
      headers['x-signature'] === sign(body)
        ? Promise.resolve(JSON.parse(body.toString()) as { reference: string; outcome: Outcome })
        : Promise.reject(new Error('Bad signature')),
  };

  return {
    gateway,

    /** Ends the prompts that are due, and tries each one's callback once. */
    async sendCallbacks(url: string): Promise<void> {
      await decideDue();
      const ended = await select(
        `UPDATE dev.money m SET is_reported = true WHERE NOT is_reported AND state <> 'pending'
         RETURNING *, ${BEHAVIOUR} AS behaviour`,
      );
      await Promise.allSettled(
        ended
          .filter(({ behaviour }) => behaviour !== 'no_callback')
          .map(async (movement) => {
            const body = JSON.stringify({
              reference: movement.reference,
              outcome: outcomeOf(movement),
            });
            await (
              await fetch(url, { method: 'POST', body, headers: { 'x-signature': sign(body) } })
            ).text();
          }),
      );
    },

    record: (): Promise<Movement[]> =>
      select('SELECT reference, kind, phone, "amountMwk", state FROM dev.money ORDER BY id'),

    wallets: (): Promise<{ phone: string; behaviour: Behaviour }[]> =>
      select("SELECT * FROM dev.wallets WHERE behaviour <> 'normal' ORDER BY phone"),

    async setBehaviour(phone: string, behaviour: Behaviour): Promise<void> {
      await store.query(
        'INSERT INTO dev.wallets VALUES ($1, $2) ON CONFLICT (phone) DO UPDATE SET behaviour = $2',
        [phone, behaviour],
      );
    },

    async answerPrompt(reference: string, state: 'paid' | 'failed'): Promise<void> {
      await store.query(
        "UPDATE dev.money SET state = $2 WHERE reference = $1 AND state = 'pending'",
        [reference, state],
      );
    },
  };
}
