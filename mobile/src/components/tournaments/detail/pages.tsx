import type { Fixture, Tournament, TournamentGroup } from '@bwalo/core/api/tournamentShapes';
import { formatDayTime } from '@bwalo/core/rules/time';
import type { ReactElement } from 'react';
import { Section } from '@/shared/Section';
import { Bracket } from '../fixtures/Bracket';
import { FixtureCard } from '../fixtures/FixtureCard';
import { GroupTable } from '../teams/GroupTable';
import { TeamRow } from '../teams/TeamRow';
import type { PartProps } from './openSheet';

export type PageName = 'Groups' | 'Draw' | 'Schedule' | 'Results' | 'Teams';

interface Context extends PartProps {
  myTeamId: string | undefined;
}

export function pagesOf({ status, groups, matches }: Tournament): PageName[] {
  const pages: (PageName | false)[] = [
    groups.length > 0 && 'Groups',
    matches.some(({ bracket }) => bracket) && 'Draw',
    status === 'running' && 'Schedule',
    'Results',
    'Teams',
  ];
  return pages.filter((page) => page !== false);
}

/** An organiser works from the schedule. Everyone else starts at the stage that is being played. */
export function firstPage({ status, canManage, matches }: Tournament): PageName {
  if (canManage && status === 'running') return 'Schedule';
  const current = matches.find(({ winnerTeamId }) => !winnerTeamId) ?? matches.at(-1);
  return current?.bracket ? 'Draw' : 'Groups';
}

const underHeadings = (
  { tournament, show }: Context,
  fixtures: Fixture[],
  headingOf: (fixture: Fixture) => string,
) =>
  fixtures.map((fixture, index) => {
    const card = <FixtureCard key={fixture.id} {...{ tournament, fixture, show }} />;
    const before = fixtures[index - 1];
    if (before && headingOf(before) === headingOf(fixture)) return card;
    return (
      <Section key={fixture.id} title={headingOf(fixture)}>
        {card}
      </Section>
    );
  });

const holds = ({ table }: TournamentGroup, id: string | undefined) =>
  table.some(({ teamId }) => teamId === id);

/** Each page as the blocks of one list, so that hundreds of matches are drawn only as they show. */
export const blocksOf: Record<PageName, (context: Context) => ReactElement[]> = {
  Groups: ({ tournament, myTeamId }) =>
    [...tournament.groups]
      .sort((a, b) => Number(holds(b, myTeamId)) - Number(holds(a, myTeamId)))
      .map((group) => <GroupTable key={group.name} {...{ tournament, group, myTeamId }} />),

  Draw: ({ tournament, show, myTeamId }) => [
    <Bracket key="bracket" {...{ tournament, show }} />,
    ...tournament.groups
      .filter((group) => holds(group, myTeamId))
      .map((group) => (
        <Section key={group.name} title="Your group">
          <GroupTable {...{ tournament, group, myTeamId }} />
        </Section>
      )),
  ],

  Schedule: (context) => {
    const toPlay = context.tournament.matches.filter(({ winnerTeamId }) => !winnerTeamId);
    return underHeadings(context, toPlay, ({ start }) => formatDayTime(start));
  },

  Results: (context) => {
    const played = context.tournament.matches.filter(({ winnerTeamId }) => winnerTeamId);
    const latestFirst = played.sort((a, b) => b.number - a.number);
    return underHeadings(context, latestFirst, ({ round }) => round);
  },

  Teams: ({ tournament, show }) =>
    tournament.teams.map((team) => <TeamRow key={team.id} {...{ team, show }} />),
};
