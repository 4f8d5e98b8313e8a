import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ClubRow } from '@/components/profiles/ClubRow';
import { FollowRow } from '@/components/profiles/FollowRow';
import { space } from '@/constants/theme';
import { useClubSearch } from '@/hooks/api/clubs';
import { usePlayerSearch } from '@/hooks/api/players';
import { useSearchText } from '@/hooks/useSearchText';
import { ChoiceChips } from '@/shared/Chip';
import { EmptyState } from '@/shared/EmptyState';
import { Stack } from '@/shared/Layout';
import { PagedList } from '@/shared/PagedList';
import type { RemoteList } from '@/shared/remote';
import { SearchField } from '@/shared/SearchField';
import { Section } from '@/shared/Section';
import { StackScreen } from '@/shared/StackScreen';

function NothingFound({ noun, query }: { noun: string; query: string }) {
  return (
    <EmptyState
      icon="magnify"
      title={query ? `No ${noun} by that name` : `Find a ${noun}`}
      text={query ? 'Check the spelling, or try just one word.' : 'Type any part of a name.'}
    />
  );
}

export function SearchScreen() {
  const { text, setText, query } = useSearchText();
  const [kind, setKind] = useState<'players' | 'clubs'>('players');
  const players = usePlayerSearch({ q: query });
  const clubs = useClubSearch({ q: query });
  const found = ({ data, hasMore }: RemoteList<unknown>) =>
    query && data ? ` (${data.length}${hasMore ? '+' : ''})` : '';
  const kinds = [
    { value: 'players', label: `Players${found(players)}` },
    { value: 'clubs', label: `Clubs${found(clubs)}` },
  ] as const;

  return (
    <StackScreen title="Search" subtitle="Players and clubs across Malawi">
      <Stack style={styles.controls}>
        <SearchField
          label="Search players and clubs"
          placeholder="Search by name"
          value={text}
          onChangeText={setText}
          autoFocus
        />
        <ChoiceChips options={kinds} value={kind} onChange={setKind} />
      </Stack>
      {kind === 'players' ? (
        <PagedList
          key={kind}
          layout="rows"
          list={players}
          keyOf={({ id }) => id}
          header={!query && !!players.data?.length && <Section title="Players you follow" />}
          renderItem={(player) => <FollowRow entry={player} />}
          empty={<NothingFound noun="player" query={query} />}
        />
      ) : (
        <PagedList
          key={kind}
          layout="rows"
          list={clubs}
          keyOf={({ id }) => id}
          renderItem={(club) => <ClubRow club={club} />}
          empty={<NothingFound noun="club" query={query} />}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ controls: { padding: space.lg, paddingBottom: space.xs } });
