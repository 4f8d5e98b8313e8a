import type { Tournament, TournamentTeam } from '@bwalo/core/api/tournamentShapes';
import { teamName } from '@bwalo/core/rules/fixtures';
import { PlayerRow } from '@/components/players/PlayerRow';
import { useOpenLink } from '@/navigation/useOpenLink';
import { RowCard } from '@/shared/Card';
import { MenuCard } from '@/shared/MenuSheet';
import { Sheet } from '@/shared/Sheet';
import { useWithdrawal } from './useWithdrawal';

interface Props {
  tournament: Tournament;
  team: TournamentTeam;
  onClose: () => void;
}

export function TeamSheet({ tournament, team, onClose }: Props) {
  const open = useOpenLink();
  const withdrawal = useWithdrawal(tournament, team);
  return (
    <Sheet title={teamName(team.players)} onClose={onClose}>
      <RowCard>
        {team.players.map((player) => (
          <PlayerRow
            key={player.id}
            player={{ ...player, city: null }}
            onPress={() => {
              onClose();
              open({ type: 'player', id: player.id });
            }}
          />
        ))}
      </RowCard>
      {withdrawal && (
        <MenuCard
          items={[{ ...withdrawal, icon: 'account-multiple-remove-outline', isDestructive: true }]}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
