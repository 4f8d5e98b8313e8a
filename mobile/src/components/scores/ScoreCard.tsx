import { winnerOf } from '@bwalo/core/rules/score';
import { useMe } from '@/hooks/api/me';
import { useNow } from '@/hooks/useNow';
import { Card } from '@/shared/Card';
import { Inline } from '@/shared/Layout';
import { Pill } from '@/shared/Pill';
import { Text } from '@/shared/Text';
import { RatingChanges } from './RatingChanges';
import { ScoreActions } from './ScoreActions';
import { type ScoredMatch, scorePill, stageOf } from './scoreStatus';
import { ScoreTable } from './ScoreTable';
import { playerIn, shortNameOf, teamNamesOf } from './teams';

function whoseTurn(match: ScoredMatch, myId: string): string {
  const author = playerIn(match, match.score.enteredBy);
  const opponents = match.players.filter(({ team, rating }) => team !== author?.team && rating);
  const next = opponents.some(({ userId }) => userId === myId)
    ? "Once you confirm, it moves everyone's level."
    : `It counts once ${opponents.map((one) => shortNameOf(one, myId)).join(' or ')} confirms.`;
  return `${author ? shortNameOf(author, myId) : 'A player'} entered this. ${next}`;
}

const SETBACKS = {
  disputed: "A player rejected this score, so it doesn't count until it is entered again.",
  expired: "Nobody confirmed this in 72 hours, so it doesn't count until it is entered again.",
};

export function ScoreCard({ match, isAnswered }: { match: ScoredMatch; isAnswered: boolean }) {
  const me = useMe();
  const now = useNow();
  const stage = stageOf(match, now);
  const { sets } = match.score;
  const myTeam = playerIn(match, me.id)?.team;
  const outcome = myTeam && (myTeam === winnerOf(sets) ? 'You won' : 'You lost');
  return (
    <Card>
      <Inline justify="space-between">
        <Text variant="title" role="heading" aria-level={2}>
          {(stage === 'confirmed' && outcome) || 'Score'}
        </Text>
        <Pill {...scorePill(match, now)} />
      </Inline>
      <ScoreTable sets={sets} teamNames={teamNamesOf(match, me.id)} firstTeam={myTeam} />
      {stage === 'confirmed' ? (
        <RatingChanges match={match} />
      ) : (
        <Text variant="caption">
          {stage === 'waiting' ? whoseTurn(match, me.id) : SETBACKS[stage]}
        </Text>
      )}
      {!isAnswered && <ScoreActions match={match} now={now} />}
    </Card>
  );
}
