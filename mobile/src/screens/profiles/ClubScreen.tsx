import type { ClubPage } from '@bwalo/core/api/profiles';
import { useNavigation } from '@react-navigation/native';
import { PostsBy } from '@/components/feed/PostsBy';
import { ClubCard } from '@/components/profiles/ClubCard';
import { FollowRow } from '@/components/profiles/FollowRow';
import { ClubTournaments } from '@/components/tournaments/ClubTournaments';
import { useMe } from '@/hooks/api/me';
import { useClubPage } from '@/hooks/api/profiles';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { RowCard } from '@/shared/Card';
import { NotLoaded } from '@/shared/Loaded';
import { MapCard } from '@/shared/MapCard';
import { MenuCard } from '@/shared/MenuSheet';
import { Note } from '@/shared/Note';
import { ScrollBody } from '@/shared/ScrollBody';
import { Section } from '@/shared/Section';
import { StackScreen } from '@/shared/StackScreen';

function PlayHereButton({ club: { id, name, city, bookable } }: { club: ClubPage }) {
  const navigation = useNavigation();
  const draft = { club: { id, name, city, bookable } };
  return bookable ? (
    <Button label="Book court" onPress={() => navigation.navigate('BookCourt', { clubId: id })} />
  ) : (
    <Button label="Add a match here" onPress={() => navigation.navigate('MatchForm', { draft })} />
  );
}

function ClubSections({ club }: { club: ClubPage }) {
  const navigation = useNavigation();
  const { id, name, city, pin, topPlayers } = club;
  const isAdmin = useMe().adminOfClubs.some((own) => own.id === id);
  const manage = {
    icon: 'shield-account-outline',
    label: 'Manage club',
    detail: 'Courts, bookings and tournaments',
    onPress: () => navigation.navigate('ClubAdmin', { id }),
  } as const;
  const seeAll = {
    label: 'All players',
    onPress: () => navigation.navigate('ClubPlayers', { id, name }),
  };
  return (
    <>
      <ClubCard club={club} />
      {isAdmin && <MenuCard items={[manage]} />}
      {pin ? (
        <MapCard pin={pin} title={`${name}, ${city}`} />
      ) : (
        <Note icon="map-outline" text={`In ${city}. The club hasn't set its pin yet.`} />
      )}
      <ClubTournaments clubId={id} />
      {topPlayers.length > 0 && (
        <Section
          title="Top players"
          link={club.playerCount > topPlayers.length ? seeAll : undefined}
        >
          <RowCard>
            {topPlayers.map((player) => (
              <FollowRow key={player.id} entry={player} />
            ))}
          </RowCard>
        </Section>
      )}
      <PostsBy type="club" id={id} name={name} />
    </>
  );
}

export function ClubScreen({ route }: ScreenProps<'Club'>) {
  const remote = useClubPage({ id: route.params.id });
  const club = remote.data;
  return (
    <StackScreen title="Club" subtitle={club?.city} footer={club && <PlayHereButton club={club} />}>
      <ScrollBody onRefresh={remote.refresh}>
        {club ? <ClubSections club={club} /> : <NotLoaded remote={remote} />}
      </ScrollBody>
    </StackScreen>
  );
}
