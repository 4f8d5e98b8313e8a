import type { Tournament } from '@bwalo/core/api/tournamentShapes';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { RowCard } from '@/shared/Card';
import { IconDisc } from '@/shared/Icon';
import { Row } from '@/shared/Row';
import { Section } from '@/shared/Section';
import { Text } from '@/shared/Text';
import { whenOf } from '../reading';

export function About({ tournament }: { tournament: Tournament }) {
  const { about, club, organiser } = tournament;
  const open = useOpenLink();
  return (
    <Section title="About">
      {!!about && <Text selectable>{about}</Text>}
      <RowCard>
        <Row
          chevron
          title={club.name}
          detail={`${club.city} · ${whenOf(tournament)}`}
          leading={<IconDisc name="map-marker-outline" />}
          onPress={() => open({ type: 'club', id: club.id })}
        />
        <Row
          chevron
          title={organiser.name}
          detail="Organiser"
          leading={<Avatar name={organiser.name} />}
          onPress={() => open({ type: 'player', id: organiser.id })}
        />
      </RowCard>
    </Section>
  );
}
