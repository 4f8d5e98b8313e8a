import { bookingRoutes, type Court } from '@bwalo/core/api/bookings';
import type { DiaryEntry } from '@bwalo/core/api/clubAdmin';
import { firstName } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { formatDayAndHours, formatPrice } from '@/components/booking/bookingWords';
import { useCancelBooking } from '@/hooks/api/bookings';
import { useZodForm } from '@/hooks/useZodForm';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { Button } from '@/shared/Button';
import { RowCard } from '@/shared/Card';
import { Facts } from '@/shared/Facts';
import { Note } from '@/shared/Note';
import { Row } from '@/shared/Row';
import { Sheet } from '@/shared/Sheet';
import { Text } from '@/shared/Text';
import { FormTextField } from '@/shared/TextField';

const TITLES = {
  booking: 'Booking',
  hold: 'Being booked',
  block: 'Blocked slot',
  tournament: 'Tournament',
};

interface Props {
  entry: DiaryEntry;
  onClose: () => void;
}

function CancelForm({ entry, onClose }: Props) {
  const { control, submit, showError } = useZodForm(bookingRoutes.cancel.input, {
    id: entry.id,
    reason: '',
  });
  const { run, ...cancelling } = useCancelBooking();
  const cancel = submit(async (input) => {
    if (await run(input, { done: 'Booking cancelled', onError: showError })) onClose();
  });
  const booker = firstName(entry.label);
  return (
    <>
      <Text colour="muted">{`${booker} and the other players will be told. This can't be undone.`}</Text>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="The court is flooded"
        hint={`Optional. ${booker} sees it.`}
      />
      <Button variant="danger" label="Cancel booking" onPress={cancel} {...cancelling} />
      <Button variant="outlined" label="Keep it" onPress={onClose} />
    </>
  );
}

export function EntrySheet({ court, entry, onClose }: Props & { court: Court }) {
  const { id, kind, label, userId } = entry;
  const [isCancelling, setCancelling] = useState(false);
  const { run, ...unblocking } = useCancelBooking();
  const openLink = useOpenLink();
  const unblock = async () => {
    if (await run({ id }, { done: 'Slot is free again' })) onClose();
  };

  if (isCancelling) {
    return (
      <Sheet title="Cancel this booking?" onClose={onClose}>
        <CancelForm {...{ entry, onClose }} />
      </Sheet>
    );
  }
  return (
    <Sheet title={TITLES[kind]} onClose={onClose}>
      {!!userId && (
        <RowCard>
          <Row
            title={label}
            detail={kind === 'hold' ? 'Has ten minutes to confirm' : 'Booked in Bwalo'}
            leading={<Avatar name={label} />}
            chevron
            onPress={() => {
              onClose();
              openLink({ type: 'player', id: userId });
            }}
          />
        </RowCard>
      )}
      <Facts
        facts={{
          For: !userId && label,
          Court: court.name,
          When: formatDayAndHours(entry),
          'Due at the desk': kind === 'booking' && formatPrice(entry.priceMwk),
        }}
      />
      {kind === 'tournament' && (
        <Note icon="trophy-outline" text="To free this time, move the match in its tournament." />
      )}
      {kind === 'block' && (
        <Button
          label="Unblock"
          icon="lock-open-variant-outline"
          onPress={unblock}
          {...unblocking}
        />
      )}
      {kind === 'booking' && (
        <Button variant="outlined" label="Cancel booking" onPress={() => setCancelling(true)} />
      )}
    </Sheet>
  );
}
