import type { RankingFilter } from '@bwalo/core/api/rankings';
import { MATCHES_TO_BE_RANKED } from '@bwalo/core/rules/rankings';
import { plural } from '@bwalo/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { TabScreen } from '@/components/layout/TabScreen';
import { OwnPlace } from '@/components/rankings/OwnPlace';
import { Podium, PODIUM_PLACES } from '@/components/rankings/Podium';
import { RankingFilters } from '@/components/rankings/RankingFilters';
import { RankingRow } from '@/components/rankings/RankingRow';
import { SearchLink } from '@/components/rankings/SearchLink';
import { useRankings } from '@/hooks/api/rankings';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { Stack } from '@/shared/Layout';
import { PagedList } from '@/shared/PagedList';

// Every key is here from the start, so a saved page is found whatever order filters were set in.
const NO_FILTER: RankingFilter = { city: undefined, gender: undefined, ageBand: undefined };

export function RankingsScreen() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const { firstPage, ...list } = useRankings(filter);
  const { data = [], refresh } = list;
  const hasPodium = data.length >= PODIUM_PLACES;
  const isFiltered = Object.values(filter).some(Boolean);

  // Other players' results aren't pushed to every phone, so each visit asks again.
  useEffect(() => navigation.addListener('focus', () => void refresh()), [navigation, refresh]);

  return (
    <TabScreen
      title="Rankings"
      subtitle={firstPage ? plural(firstPage.total, 'ranked player') : (filter.city ?? 'Malawi')}
    >
      <PagedList
        layout="rows"
        list={hasPodium ? { ...list, data: data.slice(PODIUM_PLACES) } : list}
        keyOf={({ userId }) => userId}
        renderItem={(player) => <RankingRow player={player} />}
        header={
          <Stack>
            <SearchLink />
            <RankingFilters value={filter} onChange={setFilter} />
            {hasPodium && <Podium players={data} />}
          </Stack>
        }
        empty={
          hasPodium ? null : (
            <EmptyState
              icon="podium-gold"
              title={isFiltered ? 'Nobody ranked here yet' : 'Nobody is ranked yet'}
              text={`Players appear after ${MATCHES_TO_BE_RANKED} confirmed matches.`}
            >
              {isFiltered ? (
                <Button label="Show everyone" onPress={() => setFilter(NO_FILTER)} />
              ) : (
                <Button
                  icon="plus"
                  label="Add match"
                  onPress={() => navigation.navigate('MatchForm')}
                />
              )}
            </EmptyState>
          )
        }
      />
      <OwnPlace place={firstPage?.me} />
    </TabScreen>
  );
}
