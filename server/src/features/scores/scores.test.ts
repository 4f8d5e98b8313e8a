import { activityRoutes } from '@bwalo/core/api/activity';
import { matchRoutes } from '@bwalo/core/api/matches';
import { meRoutes } from '@bwalo/core/api/me';
import { scoreRoutes } from '@bwalo/core/api/scores';
import { HOUR, MINUTE } from '@bwalo/core/rules/time';
import { expect, test } from 'vitest';
import { confirmedMatch, enterScore, playedMatch, scoredMatch } from '#test/playedMatch';
import { server } from '#test/serverPerFile';

const { confirm, reject } = scoreRoutes;

const ratingsOf = (players) =>
  Promise.all(players.map(async ({ call }) => (await call(meRoutes.get, {})).rating));
const needsOf = async ({ call }) =>
  (await call(activityRoutes.attention, {})).needs.map(
    ({ title, detail }) => `${title}: ${detail}`,
  );
const refused = (call, status, message) =>
  expect(call).rejects.toMatchObject({ status, message: expect.stringContaining(message) });

test('only the other team confirms, and only then do ratings move, with the working', async () => {
  const four = await server.newFour();
  const [author, partner, opponent] = four;
  const answer = await scoredMatch(server, four, '7-6 4-6 10-6');
  expect(await needsOf(opponent)).toEqual(['Confirm 6–7, 6–4, 6–10: You lost · 3 days left']);
  expect(await needsOf(partner)).toEqual([]);
  await refused(author.call(confirm, answer), 403, 'other team');
  await refused(partner.call(confirm, answer), 403, 'other team');
  await refused((await server.newPlayer()).call(confirm, answer), 403, "aren't in this match");
  expect(await ratingsOf(four)).toEqual([3, 3, 3, 3]);

  expect(await opponent.call(confirm, answer)).toMatchObject({ status: 'confirmed' });
  expect(await ratingsOf(four)).toEqual([3.13, 3.13, 2.87, 2.87]);
  expect(await needsOf(four[3])).toEqual([]);
  const working = { teamStrength: 3, opponentStrength: 3, k: 0.25, before: 3, after: 2.87 };
  const { items } = await author.call(scoreRoutes.ratings, answer);
  expect(items).toContainEqual({ userId: opponent.id, hasWon: false, ...working });

  await refused(enterScore(author, answer.id, '6-0'), 409, 'already confirmed');
  await refused(four[3].call(reject, answer), 409, 'already confirmed');
  await refused(opponent.call(matchRoutes.leave, answer), 409, 'that you played');
});

test('a score needs a match that has started and stands, and a winner', async () => {
  const [organiser, ...others] = await server.newFour();
  const ahead = await server.newMatch(organiser, others);
  await refused(enterScore(organiser, ahead.id, '6-0'), 409, 'once the match starts');
  const { id } = await playedMatch(server, [organiser, ...others]);
  await refused(enterScore(organiser, id, '6-3 3-6'), 400, 'the match is level');
  await organiser.call(matchRoutes.cancel, { id });
  await refused(enterScore(organiser, id, '6-0'), 409, 'cancelled');
});

test("a replaced score can't be confirmed, and a disputed one must be entered again", async () => {
  const four = await server.newFour();
  const [, partner, opponent, otherOpponent] = four;
  const first = await scoredMatch(server, four, '6-5');
  const second = await enterScore(partner, first.id, '8-7');
  await refused(opponent.call(confirm, first), 409, 'has been changed');
  await refused(opponent.call(reject, first), 409, 'has been changed');

  expect(await opponent.call(reject, second)).toMatchObject({ status: 'disputed' });
  await refused(otherOpponent.call(confirm, second), 409, 'disputed');
  await partner.call(confirm, await enterScore(opponent, first.id, '6-3 2-6 6-7'));
  expect(await ratingsOf(four)).toEqual([2.87, 2.87, 3.13, 3.13]);
});

test('after 72 hours a score stays unconfirmed, and entering it again restarts them', async () => {
  const four = await server.newFour();
  const [inTime, tooLate] = [await scoredMatch(server, four), await scoredMatch(server, four)];
  await server.advance(72 * HOUR - 5 * MINUTE);
  await four[2].call(confirm, inTime);
  await server.advance(5 * MINUTE);
  await refused(four[2].call(confirm, tooLate), 409, '72 hours');
  expect(await needsOf(four[2])).toEqual([]);
  expect(await four[0].call(meRoutes.get, {})).toMatchObject({ ratingMatches: 1 });

  await four[2].call(confirm, await enterScore(four[0], tooLate.id, '6-3 6-4'));
  expect(await four[0].call(meRoutes.get, {})).toMatchObject({ ratingMatches: 2 });
});

test('a guest is unrated and unnamed even with an account, and a team of guests has no score', async () => {
  const [organiser, opponent] = await server.newFour();
  const hidden = await server.newPlayer({ level: 7 });
  const guest = { name: 'Yami', phone: hidden.phone };
  const lopsided = await playedMatch(server, [organiser, opponent, guest]);
  await refused(enterScore(organiser, lopsided.id, '6-0'), 409, 'Each team needs');

  const answer = await scoredMatch(server, [organiser, { name: 'Tiya' }, opponent, guest]);
  await refused(hidden.call(confirm, answer), 403, 'Accept your place');
  await opponent.call(confirm, answer);
  expect(await ratingsOf([organiser, opponent, hidden])).toEqual([3.13, 2.87, 7]);
  expect(JSON.stringify(await organiser.call(scoreRoutes.ratings, answer))).not.toContain(
    hidden.id,
  );
});

test('"Not my match" voids a waiting score, unless it comes from who entered it', async () => {
  const four = await server.newFour();
  const answer = await enterScore(four[1], (await playedMatch(server, four)).id, '6-1');
  await refused(four[1].call(matchRoutes.leave, answer), 409, 'that you played');
  await four[3].call(matchRoutes.leave, answer);
  await refused(four[2].call(confirm, answer), 409, 'no score');
});

test('both opponents confirming at once rate the match once', async () => {
  const four = await server.newFour();
  const answer = await scoredMatch(server, four);
  const answers = await Promise.all([2, 3, 2, 3].map((seat) => four[seat].call(confirm, answer)));
  expect(answers.map(({ status }) => status)).toEqual(Array(4).fill('confirmed'));
  expect(await ratingsOf(four)).toEqual([3.13, 3.13, 2.87, 2.87]);
});

test("a deleted player's rating events stay for the others", async () => {
  const four = await server.newFour();
  const { id } = await confirmedMatch(server, four);
  await four[2].call(meRoutes.remove, {});
  expect((await four[0].call(scoreRoutes.ratings, { id })).items).toHaveLength(4);
  expect(await ratingsOf([four[0], four[3]])).toEqual([3.13, 2.87]);
});

test('entering a score over and over leaves one notice', async () => {
  const four = await server.newFour();
  const { id } = await scoredMatch(server, four);
  for (const score of ['6-1', '6-2']) await enterScore(four[0], id, score);
  const { items } = await four[2].call(activityRoutes.list, {});
  expect(items.filter(({ kind }) => kind === 'score')).toMatchObject([
    { title: 'Thoko entered the score again' },
  ]);
});
