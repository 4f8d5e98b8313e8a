import type { MatchSummary } from '@bwalo/core/api/matches';
import { formatRating } from '@bwalo/core/rules/level';
import { formatChange } from '@bwalo/core/rules/rating';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useMe } from '@/hooks/api/me';
import { useMatchRatings } from '@/hooks/api/scores';
import { Button } from '@/shared/Button';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { ChangeText } from './ChangeText';
import { playersInOrder, shortNameOf } from './teams';
import { summariseOdds } from './why';
import { WhySheet } from './WhySheet';

/** How a confirmed match moved each player. A tap on one shows the working. */
export function RatingChanges({ match }: { match: MatchSummary }) {
  const me = useMe();
  const { data, error, refresh } = useMatchRatings({ id: match.id });
  const [explainedId, setExplainedId] = useState<string>();
  const changes = playersInOrder(match, me.id).flatMap((player) => {
    const change = data?.items.find(({ userId }) => userId === player.userId);
    const isMine = player.userId === me.id;
    return change ? { ...change, name: shortNameOf(player, me.id), isMine } : [];
  });
  const featured = changes.find(({ isMine }) => isMine) ?? changes[0];
  const explained = changes.find(({ userId }) => userId === explainedId);
  if (!featured) {
    if (error)
      return (
        <Button small variant="text" icon="refresh" label="Load level changes" onPress={refresh} />
      );
    return data ? null : <Text variant="caption">Loading level changes…</Text>;
  }
  return (
    <>
      <Divider />
      <Inline gap="xs">
        {changes.map(({ userId, name, before, after }) => (
          <Touchable
            key={userId}
            aria-label={`${name}: ${formatChange(after - before)} to ${formatRating(after)}`}
            onPress={() => setExplainedId(userId)}
            style={styles.player}
          >
            <Text variant="label" lines={1}>
              {name}
            </Text>
            <ChangeText change={after - before} />
            <Text variant="caption">{`to ${formatRating(after)}`}</Text>
          </Touchable>
        ))}
      </Inline>
      <Inline gap="md">
        <Stack grow>
          <Text variant="caption">{summariseOdds(featured)}</Text>
        </Stack>
        <Button
          small
          variant="outlined"
          label="Why?"
          spokenLabel="Why did levels move?"
          onPress={() => setExplainedId(featured.userId)}
        />
      </Inline>
      {explained && <WhySheet change={explained} onClose={() => setExplainedId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ player: { flex: 1, alignItems: 'center' } });
