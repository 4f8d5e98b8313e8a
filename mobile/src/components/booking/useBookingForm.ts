import type { Booking } from '@bwalo/core/api/bookings';
import type { LevelRange } from '@bwalo/core/rules/openSeats';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  EMPTY_LINEUP,
  type Lineup,
  toInvitees,
  toOpening,
} from '@/components/matchForm/matchDraft';
import { useBooking, useConfirmBooking, useHoldSlot } from '@/hooks/api/bookings';
import type { ScreenProps } from '@/navigation/screens';
import { type ApiError, isPassing } from '@/services/http';
import { toast } from '@/shared/toast';

export function useBookingForm({ route, navigation }: ScreenProps<'ConfirmBooking'>) {
  const { groupId, from } = route.params;
  const [hold, setHold] = useState(route.params.hold);
  const [lineup, setLineup] = useState(route.params.lineup ?? EMPTY_LINEUP);
  const [lineupError, setLineupError] = useState<string>();
  const [openTo, setOpenTo] = useState<LevelRange | null>(null);
  const [confirmed, setConfirmed] = useState<Booking>();
  const [isAnswerLost, setAnswerLost] = useState(false);
  const { run: runConfirm, ...confirming } = useConfirmBooking();
  const { run: runHold, ...holding } = useHoldSlot();

  // If the answer was lost the court may be booked all the same, so ask as soon as that is possible.
  const asked = useBooking(isAnswerLost ? { id: hold.id } : null).data;
  const matchId = (confirmed ?? asked)?.matchId;

  useEffect(() => {
    if (!matchId) return;
    toast.done('Court booked');
    navigation.dispatch((state) => {
      const beneath = state.routes.filter(({ key }) => key !== from && key !== route.key);
      const routes = [...beneath, { name: 'MatchDetail', params: { id: matchId } }];
      return CommonActions.reset({ ...state, index: beneath.length, routes });
    });
  }, [matchId, navigation, from, route.key]);

  function changeLineup(next: Lineup) {
    setLineup(next);
    setLineupError(undefined);
    // Going back for another time keeps the players.
    navigation.dispatch({ ...CommonActions.setParams({ lineup: next }), source: from });
  }

  function showRefusal(error: ApiError) {
    const { code, message, fields = {} } = error;
    setAnswerLost(isPassing(error));
    if (code === 'slot_unavailable') setHold({ ...hold, holdExpires: null });
    if (Object.keys(fields).some((name) => name.startsWith('players'))) setLineupError(message);
    else toast.error(message);
  }

  async function confirm() {
    const booking = await runConfirm(
      { id: hold.id, players: toInvitees(lineup), groupId, ...toOpening(openTo) },
      { onError: showRefusal },
    );
    if (booking) setConfirmed(booking);
  }

  async function holdAgain() {
    const { courtId, start, end } = hold;
    const onError = ({ code, message }: ApiError) => {
      toast.error(message);
      if (code === 'slot_unavailable') navigation.goBack();
    };
    const again = await runHold({ courtId, start, end }, { onError });
    if (again) setHold(again);
  }

  return {
    hold,
    lineup: { value: lineup, onChange: changeLineup, error: lineupError },
    openTo: { value: openTo, onChange: setOpenTo },
    confirm: { onPress: confirm, ...confirming },
    holdAgain: { onPress: holdAgain, ...holding },
  };
}
