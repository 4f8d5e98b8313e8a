import type { Player } from '@bwalo/core/api/players';
import { plural } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { PlayerChooser } from '@/components/players/PlayerChooser';
import { Button, type ButtonProps } from '@/shared/Button';
import { Sheet } from '@/shared/Sheet';
import { PickedPlayers } from './PickedPlayers';

interface Props extends Pick<ButtonProps, 'busy' | 'disabledReason'> {
  /** Those who are in the group already. */
  members: Player[];
  onAdd: (players: Player[]) => unknown;
  onClose: () => void;
}

export function AddPlayersSheet({ members, onAdd, onClose, ...state }: Props) {
  const [picked, setPicked] = useState<Player[]>([]);
  const label = `Add ${plural(picked.length, 'player')}`;
  return (
    <Sheet
      tall
      title="Add players"
      onClose={onClose}
      footer={
        picked.length > 0 && <Button label={label} onPress={() => onAdd(picked)} {...state} />
      }
    >
      <PlayerChooser
        // Each pick empties the search field, ready for the next name.
        key={picked.length}
        excludeIds={[...members, ...picked].map(({ id }) => id)}
        onPick={(player) => setPicked([player, ...picked])}
        extra={() => <PickedPlayers scrolls players={picked} onChange={setPicked} />}
      />
    </Sheet>
  );
}
