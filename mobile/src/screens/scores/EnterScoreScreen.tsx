import { formatSets } from '@bwalo/core/rules/score';
import { formatDay } from '@bwalo/core/rules/time';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { scoreboardSchema, toScoreboard, useUnusualSetCheck } from '@/components/scores/scoreboard';
import { ScoreboardField } from '@/components/scores/ScoreboardField';
import { playerIn, teamNamesOf } from '@/components/scores/teams';
import { useMe } from '@/hooks/api/me';
import { useEnterScore } from '@/hooks/api/scores';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/screens';
import { bound } from '@/shared/bound';
import { Button } from '@/shared/Button';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

const schema = z.object({ sets: scoreboardSchema });

export function EnterScoreScreen({ route, navigation }: ScreenProps<'EnterScore'>) {
  const { match, replaces } = route.params;
  const me = useMe();
  const myTeam = playerIn(match, me.id)?.team;
  const form = useZodForm(schema, { sets: toScoreboard(route.params.sets) });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const isMeant = useUnusualSetCheck();
  const enter = useEnterScore();

  const save = form.submit(async ({ sets }) => {
    if (!(await isMeant(sets, myTeam))) return;
    const saved = await enter.run(
      { id: match.id, sets },
      {
        title: `Score at ${match.club.name}`,
        detail: formatSets(sets, myTeam),
        form: { screen: 'EnterScore', params: { match, sets } },
        replaces,
        done: 'Score sent to the other team',
        onError: form.showError,
      },
    );
    if (!saved) return;
    markSaved();
    navigation.goBack();
  });

  return (
    <StackScreen
      title="Enter score"
      subtitle={`${formatDay(match.start)} · ${match.club.name}`}
      footer={<Button label="Save score" busy={enter.busy} onPress={save} />}
    >
      <ScrollBody>
        <Controller
          control={form.control}
          name="sets"
          render={bound((field) => (
            <ScoreboardField teamNames={teamNamesOf(match, me.id)} firstTeam={myTeam} {...field} />
          ))}
        />
      </ScrollBody>
    </StackScreen>
  );
}
