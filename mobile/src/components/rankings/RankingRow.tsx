import type { RankedPlayer } from '@bwalo/core/api/rankings';
import { formatRating } from '@bwalo/core/rules/level';
import { groupDigits, plural } from '@bwalo/core/rules/text';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { Inline } from '@/shared/Layout';
import { Row } from '@/shared/Row';
import { Text } from '@/shared/Text';

interface Props {
  player: RankedPlayer;
  title?: string;
}

export const RankingRow = memo(function RankingRow({ player, title = player.name }: Props) {
  const open = useOpenLink();
  return (
    <Row
      title={title}
      detail={`${player.city} · ${plural(player.matchCount, 'match', 'matches')}`}
      leading={
        <Inline>
          <Text variant="strong" colour="muted" style={styles.position}>
            {groupDigits(player.position)}
          </Text>
          <Avatar name={player.name} size={36} />
        </Inline>
      }
      trailing={<Text variant="heading">{formatRating(player.rating)}</Text>}
      onPress={() => open({ type: 'player', id: player.userId })}
    />
  );
});

const styles = StyleSheet.create({ position: { minWidth: 20 } });
