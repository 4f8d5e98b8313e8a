import { levelRangeAround } from '@bwalo/core/rules/level';
import { plural } from '@bwalo/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useOpenMatches } from '@/hooks/api/find';
import { useMe } from '@/hooks/api/me';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { useSearchCity } from '@/hooks/useSearchCity';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { Inline, Stack } from '@/shared/Layout';
import { Note } from '@/shared/Note';
import { PagedList } from '@/shared/PagedList';
import { Text } from '@/shared/Text';
import { CityButton } from './CityButton';
import { OpenMatchCard } from './OpenMatchCard';

export function OpenMatches() {
  const navigation = useNavigation();
  const openTo = levelRangeAround(useMe().rating);
  const city = useSearchCity();
  const list = useOpenMatches();
  useRefreshOnReturn(list.refresh);

  const host = {
    label: 'Open a match',
    onPress: () => navigation.navigate('MatchForm', { draft: { openTo } }),
  };
  const post = { label: 'Post a time', onPress: () => navigation.navigate('FreeTime') };
  const count = list.data?.length ?? 0;
  return (
    <PagedList
      list={list}
      keyOf={(match) => match.id}
      renderItem={(match) => <OpenMatchCard match={match} />}
      header={
        <Inline justify="space-between">
          <Text variant="heading" role="heading" aria-level={2}>
            {count > 0 && !list.hasMore ? plural(count, 'match', 'matches') : 'Matches'}
          </Text>
          <CityButton />
        </Inline>
      }
      empty={
        <EmptyState
          icon="account-search-outline"
          title="No open matches"
          text={`No seat is free at your level in ${city}. Open your own, or say when you can play.`}
        >
          <Button {...host} />
          <Button variant="outlined" {...post} />
        </EmptyState>
      }
      footer={
        count > 0 && (
          <Stack>
            <Note
              title="Free to play?"
              text={`Tell ${city} when.`}
              action={<Button small variant="outlined" {...post} />}
            />
            <Note
              title="Got a court?"
              text="Let others fill its seats."
              action={<Button small variant="outlined" {...host} />}
            />
          </Stack>
        )
      }
    />
  );
}
