import type { Court } from '@bwalo/core/api/bookings';
import type { Tournament } from '@bwalo/core/api/tournamentShapes';
import { DRAW_DEFAULTS, firstMatchTime } from '@bwalo/core/rules/drawFormat';
import { atMalawiTime, dayOf, formatDayTime, timeOf } from '@bwalo/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormatFields, usualFormat } from '@/components/tournaments/organising/FormatFields';
import {
  type ScheduleDraft,
  ScheduleFields,
} from '@/components/tournaments/organising/ScheduleFields';
import { useClubCourts, useDrawPreview, useMakeDraw, useTournament } from '@/hooks/api/tournaments';
import type { ScreenProps } from '@/navigation/screens';
import { serverNow } from '@/services/serverClock';
import { Button } from '@/shared/Button';
import { NotLoaded } from '@/shared/Loaded';
import { Note } from '@/shared/Note';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

function usualSchedule({ entriesCloseAt }: Tournament, courts: Court[]): ScheduleDraft {
  const start = firstMatchTime(entriesCloseAt, serverNow());
  const courtIds = courts.map(({ id }) => id);
  const { dayEnds, matchMinutes, courtCount } = DRAW_DEFAULTS;
  return { day: dayOf(start), time: timeOf(start), dayEnds, matchMinutes, courtIds, courtCount };
}

function Preview({ data, error }: ReturnType<typeof useDrawPreview>) {
  if (error) return <Note tone="bad" icon="alert-circle-outline" text={error.message} />;
  if (!data) return <Note icon="flag-checkered" title="Working it out…" text="One moment" />;
  const { matchCount, start, finish, avoidsBookings } = data;
  return (
    <Note
      icon="flag-checkered"
      tone={dayOf(start) === dayOf(finish) ? 'brand' : 'waiting'}
      title={`Ends ${formatDayTime(finish)}`}
      text={`${matchCount} matches from ${formatDayTime(start)}${avoidsBookings ? ', around existing bookings' : ''}`}
    />
  );
}

function DrawForm({ tournament, courts }: { tournament: Tournament; courts: Court[] }) {
  const navigation = useNavigation();
  const teamCount = tournament.teams.length;
  const [format, setFormat] = useState(usualFormat(teamCount));
  const [schedule, setSchedule] = useState(() => usualSchedule(tournament, courts));
  const { run, busy, disabledReason } = useMakeDraw();

  const { day, time, courtIds: chosen, ...rest } = schedule;
  const firstStart = atMalawiTime(day, time).toISOString();
  const settings = { id: tournament.id, ...format, ...rest, firstStart };
  const courtIds = courts.length > 0 ? chosen : undefined;
  const hasCourts = courtIds?.length !== 0;
  const preview = useDrawPreview(hasCourts ? { ...settings, courtIds: courtIds?.join() } : null);
  const publish = async () =>
    (await run({ ...settings, courtIds }, { done: 'The draw is out' })) && navigation.goBack();

  return (
    <StackScreen
      title="Make the draw"
      subtitle={`${teamCount} teams, seeded by level`}
      footer={
        <>
          {hasCourts && <Preview {...preview} />}
          <Button
            label="Publish the draw"
            busy={busy}
            disabledReason={hasCourts ? disabledReason : 'Choose at least one court.'}
            onPress={publish}
          />
        </>
      }
    >
      <ScrollBody>
        <FormatFields teamCount={teamCount} value={format} onChange={setFormat} />
        <ScheduleFields
          courts={courts}
          value={schedule}
          onChange={setSchedule}
          errors={preview.error?.fields}
        />
      </ScrollBody>
    </StackScreen>
  );
}

export function DrawScreen({ route }: ScreenProps<'TournamentDraw'>) {
  const tournament = useTournament({ id: route.params.id });
  const courts = useClubCourts(tournament.data ? { id: tournament.data.club.id } : null);
  if (tournament.data && courts.data) {
    return <DrawForm tournament={tournament.data} courts={courts.data.items} />;
  }
  return (
    <StackScreen title="Make the draw">
      <ScrollBody>
        <NotLoaded remote={tournament.data ? courts : tournament} />
      </ScrollBody>
    </StackScreen>
  );
}
