import { firstName } from '@bwalo/core/rules/text';
import { formatNearDay, timeOf } from '@bwalo/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { TabScreen } from '@/components/layout/TabScreen';
import { MatchCard } from '@/components/matches/MatchCard';
import { BalanceCard } from '@/components/play/BalanceCard';
import { NeedsYou } from '@/components/play/NeedsYou';
import { OpenAtYourLevel } from '@/components/play/OpenAtYourLevel';
import { PlayAgain } from '@/components/play/PlayAgain';
import { UnsentWrites } from '@/components/queue/UnsentWrites';
import { useAttention } from '@/hooks/api/activity';
import { useClubs } from '@/hooks/api/clubs';
import { useSuggestedMatches } from '@/hooks/api/find';
import { useMatches } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import { useBalances } from '@/hooks/api/payments';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNow } from '@/hooks/useNow';
import { Button } from '@/shared/Button';
import { ChoiceChips } from '@/shared/Chip';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';

export function PlayScreen() {
  const navigation = useNavigation();
  const me = useMe();
  const now = useNow();
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const upcoming = useMatches({ when: 'upcoming' });
  const count = upcoming.data?.length;
  const past = useMatches(when === 'past' || count === 0 ? { when: 'past' } : null);
  const others = [useBalances({}), useAttention({}), useSuggestedMatches()];
  // Fetched ahead, so that a first match can be recorded offline.
  useClubs({});

  const name = firstName(me.name);
  const hasRoomForHello = name.length <= (useIsNarrow() ? 6 : 8);
  const next = upcoming.data?.find(
    ({ status, start }) => status === 'scheduled' && Date.parse(start) > now,
  );
  const hasOnlyPast = when === 'upcoming' && !!past.data?.length;
  // Which empty state is true isn't known until the past matches are.
  const awaitsPast = count === 0 && !past.data && !past.error;
  const tabs = [
    {
      value: 'upcoming',
      label: count ? `Upcoming (${count}${upcoming.hasMore ? '+' : ''})` : 'Upcoming',
    },
    { value: 'past', label: 'Past' },
  ] as const;

  return (
    <TabScreen
      title={hasRoomForHello ? `Hello, ${name}` : name}
      subtitle={
        next
          ? `Next: ${formatNearDay(next.start, now)} at ${timeOf(next.start)}`
          : 'Ready for a game?'
      }
    >
      <PagedList
        list={when === 'past' || awaitsPast ? past : upcoming}
        onRefresh={() => Promise.all(others.map(({ refresh }) => refresh()))}
        keyOf={(match) => match.id}
        renderItem={(match) => <MatchCard match={match} />}
        header={
          <>
            <BalanceCard />
            <UnsentWrites />
            <NeedsYou />
            <PlayAgain />
            <ChoiceChips options={tabs} value={when} onChange={setWhen} />
          </>
        }
        empty={
          <EmptyState
            icon="tennis"
            title={hasOnlyPast ? 'Nothing coming up' : 'No matches yet'}
            text="Record a court you have booked, and Bwalo collects everyone's share."
          >
            <Button
              icon="plus"
              label="Add match"
              onPress={() => navigation.navigate('MatchForm')}
            />
            <Button
              variant="outlined"
              label="Book court"
              onPress={() => navigation.navigate('BookCourt')}
            />
          </EmptyState>
        }
        footer={when === 'upcoming' && <OpenAtYourLevel />}
      />
    </TabScreen>
  );
}
