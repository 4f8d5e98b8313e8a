import type { Tournament } from '@bwalo/core/api/tournamentShapes';
import { plural } from '@bwalo/core/rules/text';
import { formatDayTime, later, MINUTE } from '@bwalo/core/rules/time';
import { useState } from 'react';
import { useDelayMatches } from '@/hooks/api/tournaments';
import { Button } from '@/shared/Button';
import { Chip } from '@/shared/Chip';
import { Facts } from '@/shared/Facts';
import { Inline } from '@/shared/Layout';
import { Sheet } from '@/shared/Sheet';
import { Text } from '@/shared/Text';

const DELAYS = {
  '10 min': 10,
  '15 min': 15,
  '30 min': 30,
  '45 min': 45,
  '1 hour': 60,
  '2 hours': 120,
  '1 day': 1440,
  '1 week': 10_080,
};

interface Props {
  tournament: Tournament;
  onClose: () => void;
}

export function DelaySheet({ tournament: { id, matches, matchMinutes }, onClose }: Props) {
  const [minutes, setMinutes] = useState(15);
  const { run, ...state } = useDelayMatches();
  const remaining = matches.filter(({ winnerTeamId, reported }) => !winnerTeamId && !reported);
  const [next, last] = [remaining[0], remaining.at(-1)];
  const delay = async () => (await run({ id, minutes }, { done: 'Matches delayed' })) && onClose();
  return (
    <Sheet
      title="Delay remaining matches"
      onClose={onClose}
      footer={
        <Button
          label={`Delay ${plural(remaining.length, 'match', 'matches')}`}
          onPress={delay}
          {...state}
        />
      }
    >
      <Inline wrap>
        {Object.entries(DELAYS).map(([label, value]) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === minutes}
            onPress={() => setMinutes(value)}
          />
        ))}
      </Inline>
      <Facts
        facts={{
          'Next match': next && formatDayTime(later(next.start, minutes * MINUTE)),
          Finish: last && formatDayTime(later(last.start, (minutes + matchMinutes) * MINUTE)),
        }}
      />
      <Text variant="caption">
        Players are told, and their reminders move. A match that would run into a booking waits
        until the court is free.
      </Text>
    </Sheet>
  );
}
