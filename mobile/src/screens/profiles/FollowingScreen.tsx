import { PeopleScreen } from '@/components/profiles/PeopleScreen';
import { useFollowingOf } from '@/hooks/api/profiles';
import type { ScreenProps } from '@/navigation/screens';

export function FollowingScreen({ route }: ScreenProps<'Following'>) {
  const { id, name } = route.params;
  return (
    <PeopleScreen
      title="Following"
      subtitle={name}
      list={useFollowingOf({ id })}
      empty={{ title: 'Not following anyone', text: 'Followed players and clubs show here.' }}
    />
  );
}
