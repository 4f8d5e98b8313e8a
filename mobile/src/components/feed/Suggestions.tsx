import { FollowButton } from '@/components/players/FollowButton';
import { PlayerRow } from '@/components/players/PlayerRow';
import { useMe } from '@/hooks/api/me';
import { useSuggestions } from '@/hooks/api/posts';
import { useOpenLink } from '@/navigation/useOpenLink';
import { RowCard } from '@/shared/Card';
import { IconDisc } from '@/shared/Icon';
import { Row } from '@/shared/Row';
import { Section } from '@/shared/Section';

/** Whom to follow, for when the feed has run out. */
export function Suggestions() {
  const { city } = useMe();
  const openLink = useOpenLink();
  const { players = [], clubs = [] } = useSuggestions({}).data ?? {};
  if (players.length + clubs.length === 0) return null;
  return (
    <Section title={`Who to follow in ${city}`}>
      <RowCard>
        {clubs.map((club) => (
          <Row
            key={club.id}
            title={club.name}
            detail={`Club · ${club.city}`}
            leading={<IconDisc name="map-marker-outline" />}
            onPress={() => openLink({ type: 'club', id: club.id })}
            action={<FollowButton type="club" target={{ ...club, isFollowed: false }} />}
          />
        ))}
        {players.map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            onPress={() => openLink({ type: 'player', id: player.id })}
            action={<FollowButton type="user" target={player} />}
          />
        ))}
      </RowCard>
    </Section>
  );
}
