import { useNavigation } from '@react-navigation/native';
import { useMe } from '@/hooks/api/me';
import { useTournaments } from '@/hooks/api/tournaments';
import { Button } from '@/shared/Button';
import { Loaded } from '@/shared/Loaded';
import { Note } from '@/shared/Note';
import { Section } from '@/shared/Section';
import { TournamentCard } from './TournamentCard';

/** A club's latest tournaments. Only its admins see the section while there are none. */
export function ClubTournaments({ clubId }: { clubId: string }) {
  const navigation = useNavigation();
  const isAdmin = useMe().adminOfClubs.some(({ id }) => id === clubId);
  const list = useTournaments({ clubId, limit: 3 });
  if (!isAdmin && !list.data?.length) return null;
  const create = () => navigation.navigate('TournamentForm', { clubId });
  return (
    <Section title="Tournaments" link={isAdmin ? { label: 'Create', onPress: create } : undefined}>
      <Loaded remote={list}>
        {(items) => items.map((one) => <TournamentCard key={one.id} tournament={one} />)}
      </Loaded>
      {list.data?.length === 0 && (
        <Note
          icon="trophy-outline"
          text="None yet. Create one, and Bwalo takes the entries, collects the fees and makes the draw."
        />
      )}
      {list.hasMore && (
        <Button variant="text" label="Earlier tournaments" onPress={() => list.loadMore?.()} />
      )}
    </Section>
  );
}
