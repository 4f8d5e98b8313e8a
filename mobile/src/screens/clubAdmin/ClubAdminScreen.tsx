import { dayOf } from '@bwalo/core/rules/time';
import { useState } from 'react';
import { ClubDiary } from '@/components/clubAdmin/ClubDiary';
import { ClubSettings } from '@/components/clubAdmin/ClubSettings';
import { ClubTournaments } from '@/components/tournaments/ClubTournaments';
import { useClubSetup, useDiary } from '@/hooks/api/clubAdmin';
import { useWatch } from '@/hooks/useWatch';
import type { ScreenProps } from '@/navigation/screens';
import { serverNow } from '@/services/serverClock';
import { ChoiceChips } from '@/shared/Chip';
import { Loaded } from '@/shared/Loaded';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

const PARTS = [
  { value: 'diary', label: 'Bookings' },
  { value: 'tournaments', label: 'Tournaments' },
  { value: 'settings', label: 'Setup' },
] as const;

export function ClubAdminScreen({ route }: ScreenProps<'ClubAdmin'>) {
  const { id } = route.params;
  const [part, setPart] = useState<(typeof PARTS)[number]['value']>('diary');
  const [day, setDay] = useState(() => dayOf(serverNow()));
  const setup = useClubSetup({ id });
  const diary = useDiary(part === 'diary' ? { id, date: day } : null);
  useWatch(id);

  return (
    <StackScreen title={setup.data?.name ?? 'Your club'} subtitle="Club dashboard">
      <ScrollBody onRefresh={() => Promise.all([setup.refresh(), diary.refresh()])}>
        <Loaded remote={setup}>
          {(club) => (
            <>
              <ChoiceChips options={PARTS} value={part} onChange={setPart} />
              {part === 'diary' && (
                <ClubDiary
                  {...{ club, day, diary }}
                  onChangeDay={setDay}
                  onSetUp={() => setPart('settings')}
                />
              )}
              {part === 'tournaments' && <ClubTournaments clubId={id} />}
              {part === 'settings' && <ClubSettings club={club} />}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </StackScreen>
  );
}
