import { useState } from 'react';
import { useMe } from '@/hooks/api/me';
import { ChoiceChips } from '@/shared/Chip';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import { Section } from '@/shared/Section';
import { teamOfPlayer } from '../reading';
import { OwnEntry } from '../teams/OwnEntry';
import { About } from './About';
import { Hero } from './Hero';
import type { BodyProps } from './openSheet';
import { blocksOf, firstPage, type PageName, pagesOf } from './pages';

export function DrawnTournament({ tournament, refresh, show }: BodyProps) {
  const myTeamId = teamOfPlayer(tournament, useMe().id)?.id;
  const [chosen, choose] = useState<PageName>(() => firstPage(tournament));
  const pages = pagesOf(tournament);
  const page = pages.includes(chosen) ? chosen : 'Results';
  return (
    <PagedList
      layout={page === 'Teams' ? 'rows' : 'cards'}
      list={{ data: blocksOf[page]({ tournament, show, myTeamId }), refresh }}
      keyOf={({ key }) => `${page} ${key}`}
      renderItem={(block) => block}
      header={
        <>
          <Hero {...{ tournament, show }} />
          <ChoiceChips
            options={pages.map((value) => ({ value, label: value }))}
            value={page}
            onChange={choose}
          />
          {page === 'Teams' && (
            <>
              <OwnEntry {...{ tournament, show }} />
              <Section title="By seed" />
            </>
          )}
        </>
      }
      footer={<About tournament={tournament} />}
      empty={
        <EmptyState
          icon="scoreboard-outline"
          title="No results yet"
          text="They show here as they come in."
        />
      }
    />
  );
}
