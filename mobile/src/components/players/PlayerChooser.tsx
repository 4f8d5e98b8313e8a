import type { Player } from '@bwalo/core/api/players';
import { firstName } from '@bwalo/core/rules/text';
import type { ReactNode } from 'react';
import { useMatchHabits } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import { useFollowedPlayers, usePlayerSearch } from '@/hooks/api/players';
import { useSearchText } from '@/hooks/useSearchText';
import { RowCard } from '@/shared/Card';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import { SearchField } from '@/shared/SearchField';
import { Section } from '@/shared/Section';
import { FollowButton } from './FollowButton';
import { PlayerRow } from './PlayerRow';

interface Props {
  onPick: (player: Player) => void;
  /** Players who are already chosen. The viewer is always left out. */
  excludeIds: (string | undefined)[];
  /** Shown under the search field, given what is typed in it. */
  extra?: (typed: string) => ReactNode;
}

/** Recent partners, follows and name search, for a tall `Sheet`. */
export function PlayerChooser({ onPick, excludeIds, extra }: Props) {
  const me = useMe();
  const { text, setText, query } = useSearchText();
  const followed = useFollowedPlayers({});
  const found = usePlayerSearch(query ? { q: query } : null);
  const partners = useMatchHabits({}).data?.partners ?? [];

  const isFree = ({ id }: Player) => id !== me.id && !excludeIds.includes(id);
  const recent = query ? [] : partners.filter(isFree);
  const source = query ? found : followed;
  const data = source.data?.filter(
    (player) => isFree(player) && !recent.some(({ id }) => id === player.id),
  );

  const taken = found.data?.find(({ id }) => id !== me.id && excludeIds.includes(id));
  const empty = query ? (
    <EmptyState
      icon="account-search-outline"
      title={taken ? `${firstName(taken.name)} is already in` : 'Nobody by that name'}
      text={
        taken ? 'Search for someone else.' : 'Check the spelling, or try just one of their names.'
      }
    />
  ) : (
    <EmptyState
      icon="account-search-outline"
      title="Find your friends"
      text="Search by name. Players you follow will wait here next time."
    />
  );
  return (
    <PagedList
      layout="rows"
      list={{ ...source, data }}
      keyOf={(player) => player.id}
      header={
        <>
          <SearchField
            label="Search players"
            placeholder="Search by name"
            value={text}
            onChangeText={setText}
          />
          {extra?.(text)}
          {recent.length > 0 && (
            <Section title="Recent partners">
              <RowCard>
                {recent.map((player) => (
                  <PlayerRow key={player.id} player={player} onPress={() => onPick(player)} />
                ))}
              </RowCard>
            </Section>
          )}
          {!query && !!data?.length && <Section title="Following" />}
        </>
      }
      renderItem={(player) => (
        <PlayerRow
          player={player}
          onPress={() => onPick(player)}
          action={!!query && <FollowButton type="user" target={player} />}
        />
      )}
      empty={recent.length > 0 ? null : empty}
    />
  );
}
