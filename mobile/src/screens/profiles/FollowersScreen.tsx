import { PeopleScreen } from '@/components/profiles/PeopleScreen';
import { useFollowers } from '@/hooks/api/profiles';
import type { ScreenProps } from '@/navigation/screens';

export function FollowersScreen({ route }: ScreenProps<'Followers'>) {
  const { id, name } = route.params;
  return (
    <PeopleScreen
      title="Followers"
      subtitle={name}
      list={useFollowers({ id })}
      empty={{ title: 'No followers yet', text: 'Followers see new posts in their feed.' }}
    />
  );
}
