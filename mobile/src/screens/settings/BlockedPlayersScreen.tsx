import { firstName } from '@bwalo/core/rules/text';
import { PlayerRow } from '@/components/players/PlayerRow';
import { useBlockedPlayers, useUnblock } from '@/hooks/api/players';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import { StackScreen } from '@/shared/StackScreen';

export function BlockedPlayersScreen() {
  const list = useBlockedPlayers({});
  const unblock = useUnblock();
  return (
    <StackScreen title="Blocked players" subtitle="No invitations, prompts, messages or posts">
      <PagedList
        layout="rows"
        list={list}
        keyOf={({ id }) => id}
        renderItem={(player) => (
          <PlayerRow
            player={player}
            action={
              <Button
                small
                variant="outlined"
                label="Unblock"
                spokenLabel={`Unblock ${player.name}`}
                onPress={() =>
                  unblock.run({ id: player.id }, { done: `${firstName(player.name)} is unblocked` })
                }
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="account-check-outline"
            title="Nobody is blocked"
            text="You can block a player from their profile, or from a match they added you to."
          />
        }
      />
    </StackScreen>
  );
}
