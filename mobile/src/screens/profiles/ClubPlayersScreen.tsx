import { PeopleScreen } from '@/components/profiles/PeopleScreen';
import { useClubPlayers } from '@/hooks/api/profiles';
import type { ScreenProps } from '@/navigation/screens';

export function ClubPlayersScreen({ route }: ScreenProps<'ClubPlayers'>) {
  const { id, name } = route.params;
  return (
    <PeopleScreen
      title="Players"
      subtitle={name}
      list={useClubPlayers({ id })}
      empty={{ title: 'No players yet', text: 'Players who make this their home club show here.' }}
    />
  );
}
