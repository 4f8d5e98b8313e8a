import { atMalawiTime, dayOf, timeOf } from '@bwalo/core/rules/time';
import { useState } from 'react';
import { useClubCourts, useMoveFixture } from '@/hooks/api/tournaments';
import type { ApiError } from '@/services/http';
import { Button } from '@/shared/Button';
import { ChoiceChips } from '@/shared/Chip';
import { DayChips, TimeField } from '@/shared/DateTimeFields';
import { Note } from '@/shared/Note';
import { Section } from '@/shared/Section';
import { Sheet } from '@/shared/Sheet';
import { Text } from '@/shared/Text';
import { type FixtureProps, versus } from '../reading';

export function MoveSheet(props: FixtureProps & { onClose: () => void }) {
  const { tournament, fixture, onClose } = props;
  const { id, start, courtName } = fixture;
  const [slot, setSlot] = useState({ day: dayOf(start), time: timeOf(start), courtName });
  const [refusal, setRefusal] = useState<ApiError>();
  const { run, ...state } = useMoveFixture();
  const courtNames = new Set([
    ...(useClubCourts({ id: tournament.club.id }).data?.items ?? []).map(({ name }) => name),
    ...tournament.matches.map((match) => match.courtName),
  ]);
  // Once the organiser has seen how many matches are in the way, a second tap moves them too.
  const pushOthers = refusal?.code === 'slot_unavailable';

  const field = (name: keyof typeof slot) => ({
    value: slot[name],
    onChange: (value: string) => {
      setSlot({ ...slot, [name]: value });
      setRefusal(undefined);
    },
  });

  async function move() {
    const to = {
      start: atMalawiTime(slot.day, slot.time).toISOString(),
      courtName: slot.courtName,
    };
    if (await run({ id, ...to, pushOthers }, { done: 'Match moved', onError: setRefusal }))
      onClose();
  }

  return (
    <Sheet
      title={`Move match ${fixture.number}`}
      onClose={onClose}
      footer={
        <>
          {refusal && <Note tone={pushOthers ? 'waiting' : 'bad'} text={refusal.message} />}
          <Button label={pushOthers ? 'Move them too' : 'Move match'} onPress={move} {...state} />
        </>
      }
    >
      <Text colour="muted">{versus(tournament, fixture)}</Text>
      <Section title="When">
        <DayChips {...field('day')} />
        <TimeField label="Start time" hideLabel {...field('time')} />
      </Section>
      <Section title="Court">
        <ChoiceChips
          options={[...courtNames].map((value) => ({ value, label: value }))}
          {...field('courtName')}
        />
      </Section>
    </Sheet>
  );
}
