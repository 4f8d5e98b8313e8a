import { type ClubSetup, timetable as timetableRules } from '@bwalo/core/api/clubAdmin';
import { type Hours, minutesOpen, USUAL_HOURS } from '@bwalo/core/rules/slots';
import { plural } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { useEditClub } from '@/hooks/api/clubAdmin';
import { Button } from '@/shared/Button';
import { TimeField } from '@/shared/DateTimeFields';
import { Inline, Stack } from '@/shared/Layout';
import { Note } from '@/shared/Note';
import { SwitchRow } from '@/shared/SwitchRow';

function describeSlots(hours: Hours, slotMin: number): string {
  const minutes = minutesOpen(hours);
  const slots = `${plural(Math.floor(minutes / slotMin), 'slot')} of ${slotMin} minutes on each court.`;
  return minutes % slotMin === 0
    ? slots
    : `${slots} The last ${minutes % slotMin} minutes aren't sold.`;
}

interface Props {
  club: ClubSetup;
  weekday: number;
  onDone: () => void;
}

export function HoursForm({ club, weekday, onDone }: Props) {
  const { slotMin, week } = club.timetable;
  const [isOpen, setOpen] = useState(!!week[weekday]);
  const [hours, setHours] = useState(week[weekday] ?? USUAL_HOURS);
  const [isEveryDay, setEveryDay] = useState(false);
  const { run, busy, disabledReason } = useEditClub();

  const chosen = isOpen ? hours : null;
  const isChanged = (index: number) => index === weekday || (isOpen && isEveryDay);
  const timetable = { slotMin, week: week.map((old, index) => (isChanged(index) ? chosen : old)) };
  const fault = timetableRules
    .safeParse(timetable)
    .error?.issues.find(({ path }) => path[1] === weekday);
  const save = async () => {
    if (await run({ id: club.id, timetable }, { done: 'Hours saved' })) onDone();
  };

  return (
    <>
      <SwitchRow label="Open on this day" value={isOpen} onChange={setOpen} />
      {isOpen && (
        <>
          <Inline>
            <Stack grow>
              <TimeField
                label="Opens"
                value={hours.opens}
                onChange={(opens) => setHours({ ...hours, opens })}
              />
            </Stack>
            <Stack grow>
              <TimeField
                label="Closes"
                value={hours.closes}
                onChange={(closes) => setHours({ ...hours, closes })}
              />
            </Stack>
          </Inline>
          {fault ? (
            <Note tone="bad" icon="alert-circle" text={fault.message} />
          ) : (
            <Note icon="calendar-clock-outline" text={describeSlots(hours, slotMin)} />
          )}
          <SwitchRow label="Use these hours every day" value={isEveryDay} onChange={setEveryDay} />
        </>
      )}
      <Button
        label="Save hours"
        onPress={save}
        busy={busy}
        disabledReason={fault ? 'Correct the hours first.' : disabledReason}
      />
    </>
  );
}
