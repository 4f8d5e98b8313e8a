import type { ClubSetup, DiaryEntry } from '@bwalo/core/api/clubAdmin';
import { slotsOn } from '@bwalo/core/rules/slots';
import { DayStrip } from '@/components/booking/DayStrip';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { Loaded } from '@/shared/Loaded';
import { Note } from '@/shared/Note';
import type { Remote } from '@/shared/remote';
import { DayTotals } from './DayTotals';
import { DiaryGrid } from './DiaryGrid';

interface Props {
  club: ClubSetup;
  day: string;
  diary: Remote<{ items: DiaryEntry[] }>;
  onChangeDay: (day: string) => void;
  onSetUp: () => void;
}

export function ClubDiary({ club, day, diary, onChangeDay, onSetUp }: Props) {
  const { courts } = club;
  const slots = slotsOn(club.timetable, day);
  if (courts.length === 0) {
    return (
      <EmptyState
        icon="tennis"
        title="No courts yet"
        text="Add your courts and prices, and players can book them."
      >
        <Button label="Set up the club" onPress={onSetUp} />
      </EmptyState>
    );
  }
  return (
    <>
      {!club.bookable && (
        <Note
          tone="waiting"
          icon="pause-circle-outline"
          title="Bookings are off"
          text="Players can't see your slots."
          action={<Button small variant="outlined" label="Change" onPress={onSetUp} />}
        />
      )}
      <DayStrip value={day} onChange={onChangeDay} daysBack={7} />
      <Loaded remote={diary}>
        {({ items: entries }) =>
          slots.length + entries.length > 0 ? (
            <>
              <DayTotals {...{ courts, slots, entries }} />
              <DiaryGrid {...{ courts, slots, entries }} />
            </>
          ) : (
            <EmptyState
              icon="door-closed-lock"
              title="Closed on this day"
              text="Nothing is booked, and nothing is on sale."
            >
              <Button variant="outlined" label="Change the hours" onPress={onSetUp} />
            </EmptyState>
          )
        }
      </Loaded>
    </>
  );
}
