import { HOUR, MINUTE, SECOND } from '@bwalo/core/rules/time';
import { newId } from '../../src/db/query';
import { Share } from '../../src/features/payments/Share';
import { markCash, undoMark, waive } from '../../src/features/payments/shares/marking';
import { requestShare } from '../../src/features/payments/shares/requesting';
import { applyOutcome } from '../../src/features/payments/transfers/applyOutcome';
import { moveDueTransfers } from '../../src/features/payments/transfers/dueTransfers';
import { User } from '../../src/features/players/entities';
import { inTransaction } from '../../src/runtime/context';
import { Refusal } from '../../src/runtime/refusal';
import { createChance } from './chance';
import { judge } from './judge';
import { createUnreliableProvider } from './provider';
import { SCENARIOS } from './scenarios';

const STEPS = 24;

async function addPeople(services, seed) {
  const people = Array.from({ length: 5 }, (_, index) => {
    const phone = `+26599${String(seed * 5 + index).padStart(7, '0')}`;
    const name = `Player ${index}`;
    const row = { name, searchName: name, city: 'Lilongwe', rating: 3, ratingMatches: 0 };
    return { ...row, id: newId(), phone, wallet: phone, createdAt: services.clock.now() };
  });
  await services.dataSource.manager.insert(User, people);
  return people;
}

/** One run of the worker, in a process that may die just before or just after any provider call. */
function runWorker(services, provider, shouldCrash) {
  let isDead = false;
  const live = (mayDie) => {
    isDead ||= mayDie && shouldCrash();
    if (isDead) throw new Error('The process is gone');
  };
  const mortal = (operation) => async (request) => {
    live(true);
    const outcome = operation(request);
    live(true);
    return outcome;
  };
  const mobileMoney = Object.fromEntries(
    Object.entries(provider.operations).map(([name, call]) => [name, mortal(call)]),
  );
  // Every transaction reads the clock first, so a dead process can write nothing more.
  const clock = { now: () => (live(false), services.clock.now()) };
  return moveDueTransfers({ ...services, mobileMoney, clock });
}

/** Plays one seeded history on the real services, lets it come to rest, and judges it. */
export async function playHistory(services, seed, tally) {
  const chance = createChance(String(seed));
  const provider = createUnreliableProvider(String(seed), services.clock);
  const people = await addPeople(services, seed);

  /** Calls a service as a player. A refusal gives undefined, and any other error ends the run. */
  const as = (me, service, input) =>
    inTransaction(services, (tx) => service({ ...tx, me }, input)).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
  const scenario = await SCENARIOS[seed % SCENARIOS.length]({ services, people, chance, as });
  const readShares = () =>
    services.dataSource.manager.find(Share, {
      where: { subjectId: scenario.subjectId },
      order: { id: 'ASC' },
    });

  /** The cash and waivers that people believe in, by share. */
  const marks = new Map();
  const onShare = (service, roles) => async () => {
    const share = chance.pick(
      (await readShares()).filter(({ settledBy }) => !['own', 'void'].includes(settledBy)),
    );
    const actorId = share?.[chance.pick(roles)];
    const after =
      share &&
      (await as(
        people.find(({ id }) => id === actorId),
        service,
        { id: share.id },
      ));
    if (after) marks.set(after.id, after);
  };
  const request = onShare(requestShare, ['payerId', 'payeeId']);
  const work = () => runWorker(services, provider, () => chance.odds(0.1) && ++tally.crashes);
  const wait = () => {
    services.clock.advance(
      chance.pick([3 * SECOND, 40 * SECOND, 3 * MINUTE, 16 * MINUTE, 3 * HOUR]),
    );
    return work();
  };
  const callback = async () => {
    const sent = provider.someCallback();
    if (sent) await applyOutcome(services, sent.reference, sent.outcome);
  };
  const mark = () => onShare(chance.pick([markCash, waive, undoMark]), ['payeeId'])();
  const change = () => chance.pick(scenario.moves)();

  const moves = [request, request, request, work, wait, wait, callback, mark, change, change];
  for (let step = 0; step < STEPS; step++) await chance.pick(moves)();

  provider.calmDown();
  for (let round = 0; round < 6; round++) {
    services.clock.advance(10 * HOUR);
    if (round === 2) await scenario.finish?.();
    await runWorker(services, provider, () => false);
  }
  tally.transfers += provider.record.length;
  const marked = [...marks.values()];
  return judge({
    services,
    people,
    scenario,
    marked,
    shares: await readShares(),
    record: provider.record,
  });
}
