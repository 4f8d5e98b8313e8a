import type { Match, MatchSummary } from '@bwalo/core/api/matches';
import { formatLevelRange, isSeated, spotsLeft } from '@bwalo/core/rules/openSeats';
import { SEATS_IN_A_MATCH } from '@bwalo/core/rules/split';
import { firstName, plural } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { Divider } from 'react-native-paper';
import { priceEach } from '@/components/matches/matchMoney';
import { LevelRangeBar } from '@/components/matchForm/LevelRangeBar';
import { useMe } from '@/hooks/api/me';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { Button } from '@/shared/Button';
import { Card, RowCard } from '@/shared/Card';
import { IconDisc } from '@/shared/Icon';
import { Inline, Stack } from '@/shared/Layout';
import { Note } from '@/shared/Note';
import { Row } from '@/shared/Row';
import { Text } from '@/shared/Text';
import { SpotsPill } from './OpenMatchCard';
import { OpenSeatsSheet } from './OpenSeatsSheet';

/** What someone who might join needs to know. It shows nothing to anyone else. */
export function SeatOffer({ match }: { match: MatchSummary }) {
  const me = useMe();
  const open = useOpenLink();
  const organiser = match.players.find(({ userId }) => userId === match.organiserId)?.name;
  if (!organiser || spotsLeft(match) === 0 || isSeated(match, me.id)) return null;
  const paying = match.eachMwk > 0 ? `You pay ${firstName(organiser)} once you're in. ` : '';
  return (
    <>
      <Card>
        <Stack gap="xs">
          <Inline justify="space-between" wrap>
            <Text variant="title">{priceEach(match)}</Text>
            <SpotsPill match={match} />
          </Inline>
          <Text variant="caption">{`${paying}Leave before the start and you owe nothing.`}</Text>
        </Stack>
        <Divider />
        <Text variant="strong">{`For levels ${formatLevelRange(match)}`}</Text>
        <LevelRangeBar range={match} />
      </Card>
      <RowCard>
        <Row
          chevron
          title={organiser}
          detail="Organiser"
          leading={<Avatar name={organiser} />}
          onPress={() => open({ type: 'player', id: match.organiserId })}
        />
        <Row
          chevron
          title={match.club.name}
          detail={match.club.city}
          leading={<IconDisc name="map-marker-outline" />}
          onPress={() => open({ type: 'club', id: match.club.id })}
        />
      </RowCard>
    </>
  );
}

/** Lets the organiser open the empty seats, change who may take them, or close them. */
export function EmptySeats({ match }: { match: Match }) {
  const [isChanging, setChanging] = useState(false);
  const count = SEATS_IN_A_MATCH - match.players.length;
  const isAhead = match.status === 'scheduled';
  if (count === 0 || !match.actions.includes('edit') || !(isAhead || match.isOpen)) return null;

  const seats = plural(count, 'seat');
  const [title, text, label] = !match.isOpen
    ? [`${seats} to fill`, 'Let players at your level join.', 'Open seats']
    : isAhead
      ? [`${seats} open`, `For levels ${formatLevelRange(match)}`, 'Change']
      : [`${seats} stayed empty`, 'Close to split the cost among those who played.', 'Close seats'];
  return (
    <>
      <Note
        icon="account-multiple-plus-outline"
        {...{ title, text }}
        action={<Button small variant="outlined" label={label} onPress={() => setChanging(true)} />}
      />
      {isChanging && <OpenSeatsSheet match={match} onClose={() => setChanging(false)} />}
    </>
  );
}
