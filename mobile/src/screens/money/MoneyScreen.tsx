import { formatWallet } from '@bwalo/core/rules/phone';
import { useState } from 'react';
import { HistoryRow } from '@/components/money/HistoryRow';
import { PersonBalanceCard } from '@/components/money/PersonBalanceCard';
import { Total } from '@/components/money/Total';
import { useMe } from '@/hooks/api/me';
import { useBalances, useBalancesByPerson, usePaymentHistory } from '@/hooks/api/payments';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { FeatureCard } from '@/shared/Card';
import { ChoiceChips } from '@/shared/Chip';
import { EmptyState } from '@/shared/EmptyState';
import { Inline } from '@/shared/Layout';
import { PagedList } from '@/shared/PagedList';
import { StackScreen } from '@/shared/StackScreen';

const VIEWS = [
  { value: 'owedToMe', label: 'Owed to you' },
  { value: 'iOwe', label: 'You owe' },
  { value: 'history', label: 'History' },
] as const;

const EMPTY = {
  owedToMe: {
    icon: 'check-all',
    title: 'Nobody owes you',
    text: 'Add a match, and the shares to collect show here.',
  },
  iOwe: {
    icon: 'check-all',
    title: "You're all paid up",
    text: 'When a friend adds you to a match, your share shows here.',
  },
  history: {
    icon: 'receipt-text-outline',
    title: 'No payments yet',
    text: 'Every settled share keeps its receipt here.',
  },
} as const;

export function MoneyScreen({ navigation }: ScreenProps<'Money'>) {
  const me = useMe();
  const balances = useBalances({});
  const { owedToMeMwk, iOweMwk } = balances.data ?? {};
  const [view, setView] = useState<keyof typeof EMPTY>(
    iOweMwk && !owedToMeMwk ? 'iOwe' : 'owedToMe',
  );
  const people = useBalancesByPerson(view === 'history' ? null : { direction: view });
  const history = usePaymentHistory(view === 'history' ? {} : null);

  const frame = {
    onRefresh: balances.refresh,
    header: (
      <>
        <FeatureCard>
          <Inline wrap justify="space-between">
            <Total label="To collect" amountMwk={owedToMeMwk} />
            <Total label="To pay" amountMwk={iOweMwk} />
          </Inline>
        </FeatureCard>
        <ChoiceChips options={VIEWS} value={view} onChange={setView} />
      </>
    ),
    empty: (
      <EmptyState {...EMPTY[view]}>
        <Button
          variant="outlined"
          icon="plus"
          label="Add match"
          onPress={() => navigation.navigate('MatchForm')}
        />
      </EmptyState>
    ),
  };
  return (
    <StackScreen
      title="Money"
      subtitle={formatWallet(me.wallet)}
      actions={[
        {
          icon: 'wallet-outline',
          label: 'Wallet settings',
          onPress: () => navigation.navigate('Wallet'),
        },
      ]}
    >
      {view === 'history' ? (
        <PagedList
          {...frame}
          layout="rows"
          list={history}
          keyOf={({ id }) => id}
          renderItem={(share) => <HistoryRow share={share} />}
        />
      ) : (
        <PagedList
          {...frame}
          list={people}
          keyOf={({ key }) => key}
          renderItem={(person) => <PersonBalanceCard person={person} />}
        />
      )}
    </StackScreen>
  );
}
