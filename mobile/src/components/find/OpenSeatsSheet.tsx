import type { Match } from '@bwalo/core/api/matches';
import { levelRangeAround } from '@bwalo/core/rules/level';
import { SEATS_IN_A_MATCH } from '@bwalo/core/rules/split';
import { useState } from 'react';
import { effectsOfEdit } from '@/components/matches/effectsOnMoney';
import { whenOf } from '@/components/matches/matchMoney';
import { MoneyEffects } from '@/components/matches/MoneyEffects';
import { draftOf, toInvitees, toOpening } from '@/components/matchForm/matchDraft';
import { OpenSeatsField } from '@/components/matchForm/OpenSeatsField';
import { useEditMatch } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import { Button } from '@/shared/Button';
import { Section } from '@/shared/Section';
import { Sheet } from '@/shared/Sheet';

export function OpenSeatsSheet({ match, onClose }: { match: Match; onClose: () => void }) {
  const me = useMe();
  const edit = useEditMatch();
  const { lineup, openTo: current } = draftOf(match, me.id);
  const hasStarted = match.status !== 'scheduled';
  const [openTo, setOpenTo] = useState(
    hasStarted ? null : (current ?? levelRangeAround(me.rating)),
  );
  const effects = effectsOfEdit(
    match,
    { costMwk: match.costMwk, isOpen: !!openTo, players: toInvitees(lineup) },
    lineup,
  );

  async function save() {
    if (!openTo && !current) return onClose();
    const saved = await edit.run(
      { id: match.id, ...toOpening(openTo) },
      {
        title: `${openTo ? 'Opening' : 'Closing'} seats at ${match.club.name}`,
        detail: whenOf(match),
        done: openTo ? 'The seats are open' : 'The seats are closed',
      },
    );
    if (saved) onClose();
  }

  return (
    <Sheet
      title="Empty seats"
      onClose={onClose}
      footer={<Button label="Save" busy={edit.busy} onPress={save} />}
    >
      <OpenSeatsField
        value={openTo}
        onChange={setOpenTo}
        emptySeats={SEATS_IN_A_MATCH - match.players.length}
        hasStarted={hasStarted}
      />
      {(hasStarted || effects.some(({ isChanged }) => isChanged)) && (
        <Section title="This changes the money">
          <MoneyEffects effects={effects} />
        </Section>
      )}
    </Sheet>
  );
}
