import type { Player } from '@bwalo/core/api/players';
import type { Tournament } from '@bwalo/core/api/tournamentShapes';
import { splitFee } from '@bwalo/core/rules/fixtures';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { useState } from 'react';
import { PlayerChooser } from '@/components/players/PlayerChooser';
import { useMe } from '@/hooks/api/me';
import { useEnterTournament } from '@/hooks/api/tournaments';
import { AvatarStack } from '@/shared/Avatar';
import { Button } from '@/shared/Button';
import { Facts } from '@/shared/Facts';
import { Stack } from '@/shared/Layout';
import { Note } from '@/shared/Note';
import { Sheet } from '@/shared/Sheet';
import { Text } from '@/shared/Text';
import { feeOf, whenOf } from '../reading';

interface Props {
  tournament: Tournament;
  onClose: () => void;
}

function ConfirmEntry(props: Props & { partner: Player; onBack: () => void }) {
  const { tournament, partner, onBack, onClose } = props;
  const me = useMe();
  const { run, ...state } = useEnterTournament();
  const [refusal, setRefusal] = useState<string>();
  const { entrantMwk } = splitFee(tournament.entryFeeMwk);

  async function enter() {
    const team = await run(
      { id: tournament.id, partnerId: partner.id },
      { done: "You're in", onError: ({ message }) => setRefusal(message) },
    );
    if (team) onClose();
  }

  return (
    <Sheet
      title={`Enter ${tournament.name}`}
      onClose={onClose}
      footer={
        <>
          {!!refusal && <Note tone="bad" icon="alert-circle-outline" text={refusal} />}
          <Button label="Confirm entry" onPress={enter} {...state} />
          <Button variant="outlined" label="Choose another partner" onPress={onBack} />
        </>
      }
    >
      <Stack gap="sm" align="center">
        <AvatarStack names={[me.name, partner.name]} size={56} />
        <Text variant="heading" centred>{`You and ${partner.name}`}</Text>
      </Stack>
      <Facts
        facts={{
          When: whenOf(tournament),
          Fee: feeOf(tournament),
          'Your half': entrantMwk > 0 && formatKwacha(entrantMwk),
        }}
      />
      <Text variant="caption" centred>
        Either of you can withdraw until the draw is made, at no cost.
      </Text>
    </Sheet>
  );
}

export function EnterSheet({ tournament, onClose }: Props) {
  const [partner, setPartner] = useState<Player>();
  const enteredIds = tournament.teams.flatMap(({ players }) => players.map(({ id }) => id));
  if (partner) {
    const onBack = () => setPartner(undefined);
    return <ConfirmEntry {...{ tournament, partner, onBack, onClose }} />;
  }
  return (
    <Sheet tall title="Choose your partner" onClose={onClose}>
      <PlayerChooser
        onPick={setPartner}
        excludeIds={enteredIds}
        extra={() => <Text variant="caption">Players who have already entered are left out.</Text>}
      />
    </Sheet>
  );
}
