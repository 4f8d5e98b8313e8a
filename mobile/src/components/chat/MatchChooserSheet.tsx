import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MatchHeadline } from '@/components/matches/MatchHeadline';
import { useMatches } from '@/hooks/api/matches';
import { Button } from '@/shared/Button';
import { Card } from '@/shared/Card';
import { ChoiceChips } from '@/shared/Chip';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import { Sheet } from '@/shared/Sheet';
import { Touchable } from '@/shared/Touchable';
import { startOf } from './SharedMatch';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

interface Props {
  onPick: (matchId: string) => void;
  onClose: () => void;
}

export function MatchChooserSheet({ onPick, onClose }: Props) {
  const navigation = useNavigation();
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const closeThen = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Sheet tall title="Share a match" onClose={onClose}>
      <PagedList
        list={useMatches({ when })}
        keyOf={({ id }) => id}
        header={<ChoiceChips options={PERIODS} value={when} onChange={setWhen} />}
        renderItem={(match) => (
          <Touchable onPress={closeThen(() => onPick(match.id))}>
            <Card>
              <MatchHeadline match={match} detail={startOf(match)} />
            </Card>
          </Touchable>
        )}
        empty={
          <EmptyState
            icon="tennis-ball"
            title={`No ${when} matches`}
            text="Add a match, then share it from its page."
          >
            <Button
              icon="plus"
              label="Add match"
              onPress={closeThen(() => navigation.navigate('MatchForm'))}
            />
          </EmptyState>
        }
      />
    </Sheet>
  );
}
