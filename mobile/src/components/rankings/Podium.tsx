import type { RankedPlayer } from '@bwalo/core/api/rankings';
import { formatRating } from '@bwalo/core/rules/level';
import { plural } from '@bwalo/core/rules/text';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/constants/theme';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { FeatureCard } from '@/shared/Card';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

export const PODIUM_PLACES = 3;
const LEADER_SIZE = 68;

function Place({ player }: { player: RankedPlayer }) {
  const open = useOpenLink();
  const { position, userId, name } = player;
  const isLeader = position === 1;
  const [rating, matches] = [
    formatRating(player.rating),
    plural(player.matchCount, 'match', 'matches'),
  ];
  return (
    <Touchable
      aria-label={`${position} ${name} ${matches} ${rating}`}
      onPress={() => open({ type: 'player', id: userId })}
      style={styles.place}
    >
      <View style={styles.portrait}>
        <Avatar name={name} size={isLeader ? LEADER_SIZE : 52} ringed />
      </View>
      <View style={[styles.badge, isLeader && styles.gold]}>
        <Text variant="label" colour="deep">
          {position}
        </Text>
      </View>
      <View style={styles.name}>
        <Text variant="label" colour="onDark" centred lines={2}>
          {name}
        </Text>
      </View>
      <Text variant="title" colour={isLeader ? 'ball' : 'onDark'}>
        {rating}
      </Text>
      <Text variant="caption" colour="onDarkMuted">
        {matches}
      </Text>
    </Touchable>
  );
}

/** The top three, with the leader in the middle. */
export function Podium({ players: [first, second, third] }: { players: RankedPlayer[] }) {
  return (
    <FeatureCard style={styles.podium}>
      {[second, first, third].map(
        (player) => player && <Place key={player.userId} player={player} />,
      )}
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm },
  place: { flex: 1, alignItems: 'center' },
  portrait: { height: LEADER_SIZE, justifyContent: 'flex-end' },
  badge: {
    minWidth: 24,
    minHeight: 24,
    marginTop: -space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.card,
  },
  gold: { backgroundColor: colours.ball },
  name: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center', marginTop: space.xs },
});
