import { type Four, OTHERS_IN_A_FOUR, type Regular } from '@bwalo/core/api/find';
import type { Player } from '@bwalo/core/api/players';
import { firstName } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { PlayerChooser } from '@/components/players/PlayerChooser';
import { useFour, useSetFour } from '@/hooks/api/find';
import { useMatchHabits } from '@/hooks/api/matches';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { Button } from '@/shared/Button';
import { RowCard } from '@/shared/Card';
import { useConfirm } from '@/shared/Confirm';
import { EmptyState } from '@/shared/EmptyState';
import { Loaded } from '@/shared/Loaded';
import { Note } from '@/shared/Note';
import { ScrollBody } from '@/shared/ScrollBody';
import { Section } from '@/shared/Section';
import { Sheet } from '@/shared/Sheet';
import { toast } from '@/shared/toast';
import { FourCard } from './FourCard';
import { RegularRow } from './RegularRow';

function Regulars({ four: { groupId, players } }: { four: Four }) {
  const confirm = useConfirm();
  const { run, ...saving } = useSetFour();
  const [isChoosing, setChoosing] = useState(false);
  const recent = useMatchHabits({}).data?.partners.slice(0, OTHERS_IN_A_FOUR) ?? [];
  const { disabledReason } = saving;
  const choose = () => (disabledReason ? toast.info(disabledReason) : setChoosing(true));
  const save = (next: Player[], done?: string) =>
    run({ playerIds: next.map(({ id }) => id) }, { done });

  async function add(player: Player) {
    // A second pick before the first is saved would be sent without the first.
    if (saving.busy) return;
    const isLast = players.length + 1 === OTHERS_IN_A_FOUR;
    const done = isLast ? 'Your four is ready' : undefined;
    if ((await save([...players, player], done)) && isLast) setChoosing(false);
  }

  async function remove(player: Regular) {
    if (disabledReason) return toast.info(disabledReason);
    const name = firstName(player.name);
    const isSure = await confirm({
      title: `Remove ${name}?`,
      message: `${name} leaves your four's chat, and stays in the matches you already have.`,
      action: 'Remove',
      isDestructive: true,
    });
    const others = players.filter((other) => other !== player);
    if (isSure) await save(others, `${name} is out of your four`);
  }

  const hasRoom = players.length < OTHERS_IN_A_FOUR;
  return (
    <>
      {groupId && players.length > 0 ? (
        <>
          <FourCard {...{ groupId, players }} onAdd={choose} />
          <Section
            title="Your regulars"
            link={hasRoom ? { label: 'Add a player', onPress: choose } : undefined}
          >
            <RowCard>
              {players.map((player) => (
                <RegularRow key={player.id} player={player} onRemove={() => remove(player)} />
              ))}
            </RowCard>
          </Section>
        </>
      ) : (
        <>
          <EmptyState
            icon="account-group-outline"
            title="Who do you play with?"
            text="Save your three regulars. You get a chat together, and one tap invites them all."
          >
            <Button label="Choose players" disabledReason={disabledReason} onPress={choose} />
          </EmptyState>
          {recent.length === OTHERS_IN_A_FOUR && (
            <Note
              icon="history"
              title="Your latest partners"
              text={recent.map(({ name }) => firstName(name)).join(', ')}
              action={
                <Button
                  small
                  variant="outlined"
                  label="Use these"
                  {...saving}
                  onPress={() => save(recent, 'Your four is ready')}
                />
              }
            />
          )}
        </>
      )}
      {isChoosing && hasRoom && (
        <Sheet
          tall
          title={`Player ${players.length + 1} of ${OTHERS_IN_A_FOUR}`}
          onClose={() => setChoosing(false)}
        >
          <PlayerChooser
            key={players.length}
            excludeIds={players.map(({ id }) => id)}
            onPick={(player) => void add(player)}
          />
        </Sheet>
      )}
    </>
  );
}

export function MyFour() {
  const remote = useFour({});
  useRefreshOnReturn(remote.refresh);
  return (
    <ScrollBody onRefresh={remote.refresh}>
      <Loaded remote={remote}>{(four) => <Regulars four={four} />}</Loaded>
    </ScrollBody>
  );
}
