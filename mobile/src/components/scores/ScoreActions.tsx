import { formatSets } from '@bwalo/core/rules/score';
import { obstacleTo, type ScoreAction } from '@bwalo/core/rules/scoring';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '@/hooks/api/me';
import { useConfirmScore, useRejectScore } from '@/hooks/api/scores';
import { Button } from '@/shared/Button';
import { useConfirm } from '@/shared/Confirm';
import { Inline } from '@/shared/Layout';
import { type ScoredMatch, stageOf } from './scoreStatus';
import { playerIn, scoringOf } from './teams';

export function ScoreActions({ match, now }: { match: ScoredMatch; now: number }) {
  const me = useMe();
  const navigation = useNavigation();
  const ask = useConfirm();
  const confirm = useConfirmScore();
  const reject = useRejectScore();
  const can = (action: ScoreAction) => !obstacleTo(action, scoringOf(match), me.id, now);
  if (!can('enter')) return null;

  const isWaiting = stageOf(match, now) === 'waiting';
  const answer = { id: match.id, scoreId: match.score.id };
  const detail = `${formatSets(match.score.sets, playerIn(match, me.id)?.team)} · ${match.club.name}`;

  async function dispute() {
    const isSure = await ask({
      title: 'Reject this score?',
      message:
        "The others will be told. It won't count until a new score is entered and confirmed.",
      action: 'Reject score',
      isDestructive: true,
    });
    if (isSure)
      await reject.run(answer, { title: 'Your rejection', detail, done: 'Score rejected' });
  }

  return (
    <Inline>
      {isWaiting && match.score.enteredBy !== me.id && (
        <Button small variant="outlined" label="Reject" busy={reject.busy} onPress={dispute} />
      )}
      {can('confirm') ? (
        <Button
          grow
          small
          label="Confirm score"
          busy={confirm.busy}
          onPress={() =>
            confirm.run(answer, { title: 'Your confirmation', detail, done: 'Score confirmed' })
          }
        />
      ) : (
        <Button
          grow
          small
          variant={isWaiting ? 'outlined' : 'filled'}
          label={isWaiting ? 'Change score' : 'Enter score again'}
          onPress={() => navigation.navigate('EnterScore', { match, sets: match.score.sets })}
        />
      )}
    </Inline>
  );
}
