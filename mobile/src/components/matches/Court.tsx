import type { MatchPlayer, MatchSummary } from '@bwalo/core/api/matches';
import { formatRating } from '@bwalo/core/rules/level';
import { TEAMS } from '@bwalo/core/rules/seats';
import { DELETED_PLAYER_NAME } from '@bwalo/core/rules/text';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { shortNameOf } from '@/components/scores/teams';
import { colours, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useMe } from '@/hooks/api/me';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { IconDisc } from '@/shared/Icon';
import { Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

interface Props {
  match: MatchSummary;
  /** For the viewer who may put someone in a free seat. */
  onFillSeat?: () => void;
}

function PlayerTag({ player, onFillSeat }: { player?: MatchPlayer } & Pick<Props, 'onFillSeat'>) {
  const me = useMe();
  const open = useOpenLink();
  const avatarSize = useIsNarrow() ? 28 : 36;
  const content = (
    <>
      {player || onFillSeat ? (
        <Avatar name={player?.name ?? null} size={avatarSize} ringed />
      ) : (
        <IconDisc name="account-outline" size={avatarSize} />
      )}
      <Stack gap="none" grow>
        <Text variant="strong" colour="onDark" lines={1}>
          {player ? shortNameOf(player, me.id) : 'Free seat'}
        </Text>
        {player && (
          <Text variant="caption" colour="onDarkMuted" lines={1}>
            {player.rating === null ? 'Guest' : `Level ${formatRating(player.rating)}`}
          </Text>
        )}
      </Stack>
    </>
  );
  const id = player?.name !== DELETED_PLAYER_NAME && player?.userId;
  const onPress = player ? id && (() => open({ type: 'player', id })) : onFillSeat;
  return onPress ? (
    <Touchable onPress={onPress} style={styles.tag}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.tag}>{content}</View>
  );
}

/** The players on a court seen from above, a team each side of the net. */
export function Court({ match, onFillSeat }: Props) {
  const half = [styles.half, useIsNarrow() && styles.tight];
  return (
    <View style={styles.court}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 360 156"
          preserveAspectRatio="none"
          fill="none"
        >
          <Path
            d="M8 8h344v140H8zM60 8v140M300 8v140M60 78h240"
            stroke={colours.onDarkLine}
            strokeWidth={1.5}
          />
          <Path d="M180 2v152" stroke={colours.onDark} strokeWidth={2.5} strokeDasharray="2 3" />
        </Svg>
      </View>
      {TEAMS.map((side) => {
        const [first, second] = match.players.filter(({ team }) => team === side);
        return (
          <View key={side} role="group" aria-label={`Team ${side}`} style={half}>
            <PlayerTag player={first} onFillSeat={onFillSeat} />
            <PlayerTag player={second} onFillSeat={onFillSeat} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  court: {
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    backgroundColor: colours.court,
  },
  half: {
    flex: 1,
    alignItems: 'center',
    gap: space.xl,
    paddingVertical: 20,
    paddingHorizontal: space.sm,
  },
  tight: { gap: space.md, paddingVertical: 14, paddingHorizontal: space.xs },
  tag: {
    width: '100%',
    maxWidth: 140,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.round,
    backgroundColor: colours.deep,
  },
});
