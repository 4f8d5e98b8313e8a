import { teamName } from '@bwalo/core/rules/fixtures';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { TabScreen } from '@/components/layout/TabScreen';
import { NextMatchCard } from '@/components/tournaments/NextMatchCard';
import { NotificationsBanner } from '@/components/tournaments/NotificationsBanner';
import { TournamentCard } from '@/components/tournaments/TournamentCard';
import { useMe } from '@/hooks/api/me';
import { useOwnFixtures, useTournaments } from '@/hooks/api/tournaments';
import { Button } from '@/shared/Button';
import { ChoiceChips } from '@/shared/Chip';
import { EmptyState } from '@/shared/EmptyState';
import { Note } from '@/shared/Note';
import { PagedList } from '@/shared/PagedList';

const STATUSES = [
  { value: 'open', label: 'Open' },
  { value: 'running', label: 'Running' },
  { value: 'finished', label: 'Finished' },
] as const;

const WHEN_EMPTY = {
  open: { title: 'Nothing to enter yet', text: 'Tournaments show here once a club opens entries.' },
  running: { title: 'Nothing on court', text: 'Draws and live results show here on the day.' },
  finished: { title: 'No winners yet', text: 'Finished tournaments stay here with their results.' },
};

export function TournamentsScreen() {
  const navigation = useNavigation();
  const isAdmin = useMe().adminOfClubs.length > 0;
  const [chosen, setStatus] = useState<keyof typeof WHEN_EMPTY>();
  const hasNoneOpen = useTournaments({ status: 'open' }).data?.length === 0;
  const hasOnlyRunning = !!useTournaments(hasNoneOpen ? { status: 'running' } : null).data?.length;
  const status = chosen ?? (hasOnlyRunning ? 'running' : 'open');
  const list = useTournaments({ status });
  const own = useOwnFixtures({});
  const next = own.data?.items[0];

  const header = (
    <>
      <NotificationsBanner />
      {next && (
        <NextMatchCard
          fixture={next}
          remark={next.tournamentName + (next.opponents ? ` · v ${teamName(next.opponents)}` : '')}
          onPress={() => navigation.navigate('Tournament', { id: next.tournamentId })}
        />
      )}
      {isAdmin && (
        <Note
          title="Host a tournament"
          text="From entries to the final."
          action={
            <Button
              small
              icon="plus"
              label="Create"
              spokenLabel="Create a tournament"
              onPress={() => navigation.navigate('TournamentForm')}
            />
          }
        />
      )}
      <ChoiceChips options={STATUSES} value={status} onChange={setStatus} />
    </>
  );
  return (
    <TabScreen title="Tournaments" subtitle="Across Malawi">
      <PagedList
        list={list}
        onRefresh={own.refresh}
        keyOf={({ id }) => id}
        renderItem={(tournament) => <TournamentCard tournament={tournament} />}
        header={header}
        empty={
          <EmptyState icon="trophy-outline" {...WHEN_EMPTY[status]}>
            <Button
              variant="outlined"
              label={status === 'open' ? "See what's running" : "See what's open"}
              onPress={() => setStatus(status === 'open' ? 'running' : 'open')}
            />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
