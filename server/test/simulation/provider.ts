import { HOUR, MINUTE, SECOND } from '@bwalo/core/rules/time';
import { createChance } from './chance';

const EXPIRED = { state: 'failed', reason: 'expired' };

/**
 * A provider that delays, drops, repeats and reorders its answers, denies transfers that it has,
 * and takes money after saying "expired". Its `record` is the truth that a history is judged by.
 */
export function createUnreliableProvider(seed: string, clock) {
  const chance = createChance(`provider ${seed}`);
  const record = [];
  const callbacks = [];
  let isCalm = false;

  const now = () => clock.now().getTime();
  const misbehaves = (probability) => !isCalm && chance.odds(probability);
  const find = (reference) => record.find((movement) => movement.reference === reference);

  function outcomeOf(movement) {
    if (now() >= movement.endsAt) return movement.ending;
    if (now() < movement.expiresAt) return { state: 'pending' };
    movement.wasDisowned = true;
    return EXPIRED;
  }

  function take(kind, request) {
    if (misbehaves(0.1)) throw new Error('The request never arrived');
    if (!find(request.reference)) {
      const reason = chance.pick(['declined', 'insufficient_funds', 'no_wallet']);
      record.push({
        ...request,
        kind,
        ending: misbehaves(0.25) ? { state: 'failed', reason } : { state: 'paid' },
        endsAt: now() + (isCalm ? 0 : chance.pick([0, 5 * SECOND, MINUTE, 20 * MINUTE, 9 * HOUR])),
        expiresAt: now() + chance.pick([2 * MINUTE, Infinity]),
        openBeside: record.filter(
          (other) => other.kind === kind && now() < other.endsAt && !other.wasDisowned,
        ),
      });
    }
    if (misbehaves(0.15)) throw new Error('The reply was lost');
    return outcomeOf(find(request.reference));
  }

  function check({ reference }) {
    if (misbehaves(0.1)) throw new Error('503');
    const movement = find(reference);
    if (movement && !misbehaves(0.1)) return outcomeOf(movement);
    if (movement) movement.wasDisowned = true;
    return { state: 'not_found' };
  }

  return {
    record,
    calmDown: () => (isCalm = true),
    operations: {
      collect: (request) => take('collect', request),
      payOut: (request) => take('payout', request),
      check,
    },
    /** Any callback written so far, however stale and however often it has been sent. */
    someCallback() {
      const movement = chance.pick(record);
      if (movement) callbacks.push({ reference: movement.reference, outcome: outcomeOf(movement) });
      return chance.odds(0.5) ? callbacks.at(-1) : chance.pick(callbacks);
    },
  };
}
