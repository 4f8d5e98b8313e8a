import type { Tournament } from '@bwalo/core/api/tournamentShapes';
import { describeFixture } from '@bwalo/core/rules/fixtures';
import { plural } from '@bwalo/core/rules/text';
import { feeOf, nameOfTeam, versus, whenOf } from '../reading';

const MATCHES_SHARED = 12;

function news(tournament: Tournament): string[] {
  switch (tournament.status) {
    case 'open': {
      const places = plural(tournament.maxTeams - tournament.teams.length, 'place');
      return [`${feeOf(tournament)} · ${places} left`, 'Enter with your partner on Bwalo.'];
    }
    case 'running':
      return tournament.matches
        .filter(({ winnerTeamId }) => !winnerTeamId)
        .slice(0, MATCHES_SHARED)
        .map((fixture) => `${describeFixture(fixture)}: ${versus(tournament, fixture)}`)
        .concat('Follow it live on Bwalo.');
    case 'finished':
      return [`Won by ${nameOfTeam(tournament, tournament.winnerTeamId)}. Results are on Bwalo.`];
    case 'cancelled':
      return ['Cancelled.'];
  }
}

/** A tournament as it stands, for a WhatsApp group. */
export const shareText = (tournament: Tournament): string =>
  [tournament.name, `${whenOf(tournament)} · ${tournament.club.name}`, ...news(tournament)].join(
    '\n',
  );
