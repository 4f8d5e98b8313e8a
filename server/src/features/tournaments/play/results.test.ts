import { matchRoutes } from '@bwalo/core/api/matches';
import { meRoutes } from '@bwalo/core/api/me';
import { scoreRoutes } from '@bwalo/core/api/scores';
import { tournamentRoutes } from '@bwalo/core/api/tournaments';
import { expect, test } from 'vitest';
import { A_WINS, B_WINS, hostedTournament } from '#test/hostedTournament';
import { server } from '#test/serverPerFile';

const ratingOf = async (player) => {
  const { rating, ratingMatches } = await player.call(meRoutes.get, {});
  return `${rating} after ${ratingMatches}`;
};
const upcomingOf = async (player) => (await player.call(matchRoutes.list, {})).items;

test("a player's score shows at once, and counts when an opponent or the organiser confirms", async () => {
  const { pairs, teamIds, draw, read, result, advanceTo } = await hostedTournament(server, 4);
  const [first, second] = (await draw()).matches;
  await advanceTo('08:30');
  const { score } = await pairs[0][0].call(scoreRoutes.enter, { id: first.matchId, sets: A_WINS });
  expect((await read()).matches[0]).toMatchObject({
    winnerTeamId: null,
    reported: { sets: A_WINS, isDisputed: false },
  });
  await pairs[3][1].call(scoreRoutes.confirm, { id: first.matchId, scoreId: score.id });

  const other = await pairs[2][0].call(scoreRoutes.enter, { id: second.matchId, sets: B_WINS });
  await pairs[1][0].call(scoreRoutes.reject, { id: second.matchId, scoreId: other.score.id });
  expect((await read()).matches[1].reported.isDisputed).toBe(true);
  const final = (await result(second, B_WINS)).matches[2];
  expect(final).toMatchObject({ round: 'Final', teamAId: teamIds[0], teamBId: teamIds[2] });
  expect(await upcomingOf(pairs[2][1])).toMatchObject([{ id: final.matchId, costMwk: 0 }]);
  expect(await result(final)).toMatchObject({ status: 'finished', winnerTeamId: teamIds[0] });
});

test('an opponent and the organiser who confirm together rate the match once', async () => {
  const { pairs, draw, result, advanceTo } = await hostedTournament(server, 4);
  const [semi] = (await draw()).matches;
  await advanceTo('08:30');
  const { score } = await pairs[0][0].call(scoreRoutes.enter, { id: semi.matchId, sets: A_WINS });
  const confirm = (player) =>
    player.call(scoreRoutes.confirm, { id: semi.matchId, scoreId: score.id });
  await Promise.all([result(semi), ...pairs[3].map(confirm), result(semi)]);
  expect(await ratingOf(pairs[0][0])).toBe('5.08 after 1');
});

test('a correction swaps who goes on and redoes the rating, until the next match has a result', async () => {
  const { pairs, teamIds, draw, result } = await hostedTournament(server, 4);
  const [first, second, final] = (await draw()).matches;
  await expect(result(final)).rejects.toThrow("teams aren't known yet");
  await result(first);
  await result(second);
  expect((await result(first, B_WINS)).matches[2].teamAId).toBe(teamIds[3]);
  expect(await ratingOf(pairs[0][0])).toBe('4.83 after 1');
  expect(await upcomingOf(pairs[0][0])).toEqual([]);
  expect(await upcomingOf(pairs[3][0])).toHaveLength(1);

  await result(final);
  await expect(result(first)).rejects.toThrow('match 3 depends on it');
  expect((await result(final, B_WINS)).winnerTeamId).toBe(teamIds[1]);
});

test("a walkover counts 6–0 6–0 and isn't rated, also in place of a score or replaced by one", async () => {
  const { admin, pairs, teamIds, draw, result } = await hostedTournament(server, 3);
  const [match] = (await draw({ groupCount: 1 })).matches;
  const [player] = pairs[teamIds.indexOf(match.teamAId)];
  const unrated = await ratingOf(player);
  const walkover = (walkoverWinnerTeamId) =>
    admin.call(tournamentRoutes.result, { id: match.id, walkoverWinnerTeamId });
  await expect(walkover(match.id)).rejects.toThrow("That team isn't in this match.");
  await expect(walkover()).rejects.toMatchObject({ status: 400 });

  await result(match);
  const rated = await ratingOf(player);
  const { groups } = await walkover(match.teamBId);
  expect(groups[0].table[0]).toMatchObject({ teamId: match.teamBId, wins: 1, gameDifference: 12 });
  expect(await ratingOf(player)).toBe(unrated);
  await result(match);
  expect(await ratingOf(player)).toBe(rated);
});

test('the knockout fills as each group ends, and a retired team gives up all that it has left', async () => {
  const { admin, pairs, teamIds, draw, read, result } = await hostedTournament(server, 6);
  await draw({ groupCount: 2, advancePerGroup: 1 });
  const retire = (by) => by.call(tournamentRoutes.withdraw, { id: teamIds[0] });
  await expect(retire(pairs[0][0])).rejects.toThrow('Ask the organiser');
  const groupA = (await retire(admin)).matches.filter(({ groupName }) => groupName === 'A');
  const left = groupA.filter(({ isWalkover }) => !isWalkover);
  expect(left).toHaveLength(1);
  await result(left[0]);
  expect((await read()).matches.at(-1)).toMatchObject({ teamAId: left[0].teamAId, teamBId: null });
});

test('a draw that makes no sense is refused, and one with no result can be taken back', async () => {
  const { id, admin, pairs, draw, result } = await hostedTournament(server, 4);
  await expect(draw({ groupCount: 3 })).rejects.toThrow('4 teams are too few for 3 groups.');
  await expect(draw({ groupCount: 2, advancePerGroup: 3 })).rejects.toThrow('only 2 teams');
  await draw({ groupCount: 1 });
  await expect(draw()).rejects.toMatchObject({ status: 409 });

  const undo = () => admin.call(tournamentRoutes.undoDraw, { id });
  expect(await undo()).toMatchObject({ status: 'open', groups: [], matches: [] });
  expect(await upcomingOf(pairs[0][0])).toEqual([]);
  await result((await draw()).matches[0]);
  await expect(undo()).rejects.toThrow('once it has a result');
});
