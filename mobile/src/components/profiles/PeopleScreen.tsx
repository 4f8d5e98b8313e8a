import type { FollowEntry } from '@bwalo/core/api/profiles';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import type { RemoteList } from '@/shared/remote';
import { StackScreen } from '@/shared/StackScreen';
import { FollowRow } from './FollowRow';

interface Props {
  title: string;
  subtitle: string;
  list: RemoteList<FollowEntry>;
  empty: { title: string; text: string };
}

/** A screen that is one list of players or clubs to open and follow. */
export function PeopleScreen({ list, empty, ...header }: Props) {
  const navigation = useNavigation();
  return (
    <StackScreen {...header}>
      <PagedList
        layout="rows"
        list={list}
        keyOf={({ id }) => id}
        renderItem={(entry) => <FollowRow entry={entry} />}
        empty={
          <EmptyState icon="account-group-outline" {...empty}>
            <Button
              icon="magnify"
              label="Find players"
              onPress={() => navigation.navigate('Search')}
            />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
