import { describeFixture } from '@bwalo/core/rules/fixtures';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { scoreboardSchema, toScoreboard, useUnusualSetCheck } from '@/components/scores/scoreboard';
import { ScoreboardField } from '@/components/scores/ScoreboardField';
import { useSaveResult } from '@/hooks/api/tournaments';
import { useZodForm } from '@/hooks/useZodForm';
import { bound } from '@/shared/bound';
import { Button } from '@/shared/Button';
import { Note } from '@/shared/Note';
import { Sheet } from '@/shared/Sheet';
import { Text } from '@/shared/Text';
import { type FixtureProps, nameOfTeam } from '../reading';

const schema = z.object({ sets: scoreboardSchema });

export function ResultSheet(props: FixtureProps & { onClose: () => void }) {
  const { tournament, fixture, onClose } = props;
  const { id, teamAId, teamBId, winnerTeamId, reported, isWalkover } = fixture;
  const played = isWalkover ? [] : (fixture.sets ?? reported?.sets);
  const form = useZodForm(schema, { sets: toScoreboard(played) });
  const checkUnusualSets = useUnusualSetCheck();
  const { run, ...state } = useSaveResult();
  const teamNames = { A: nameOfTeam(tournament, teamAId), B: nameOfTeam(tournament, teamBId) };

  const save = form.submit(async ({ sets }) => {
    if (!(await checkUnusualSets(sets))) return;
    const saved = await run(
      { id, sets },
      { done: 'Result saved', onError: ({ message }) => form.setError('sets', { message }) },
    );
    if (saved) onClose();
  });

  return (
    <Sheet
      title={winnerTeamId ? 'Correct result' : 'Enter result'}
      onClose={onClose}
      footer={<Button label="Save result" onPress={save} {...state} />}
    >
      <Text colour="muted">{`Match ${fixture.number} · ${describeFixture(fixture)}`}</Text>
      {reported && (
        <Note
          tone="waiting"
          text={`${reported.isDisputed ? 'The teams dispute' : 'A player reported'} this score. Saving settles it.`}
        />
      )}
      <Controller
        control={form.control}
        name="sets"
        render={bound((field) => (
          <ScoreboardField teamNames={teamNames} {...field} />
        ))}
      />
    </Sheet>
  );
}
