import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import { Section } from '@/shared/Section';
import { OwnEntry } from '../teams/OwnEntry';
import { TeamRow } from '../teams/TeamRow';
import { About } from './About';
import { Hero } from './Hero';
import type { BodyProps } from './openSheet';

export function UndrawnTournament({ tournament, refresh, show }: BodyProps) {
  return (
    <PagedList
      layout="rows"
      list={{ data: tournament.teams, refresh }}
      keyOf={({ id }) => id}
      renderItem={(team) => <TeamRow {...{ team, show }} />}
      header={
        <>
          <Hero {...{ tournament, show }} />
          <OwnEntry {...{ tournament, show }} />
          <About tournament={tournament} />
          {tournament.teams.length > 0 && <Section title="Teams" />}
        </>
      }
      empty={
        tournament.status === 'open' ? (
          <EmptyState
            icon="account-multiple-plus-outline"
            title="No teams yet"
            text="Pairs show here as they enter. Share the tournament to fill it."
          />
        ) : null
      }
    />
  );
}
