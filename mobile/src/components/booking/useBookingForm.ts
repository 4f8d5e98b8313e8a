import type { LevelRange } from '@bwalo/core/rules/openSeats';
import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import {
  EMPTY_LINEUP,
  type Lineup,
  toInvitees,
  toOpening,
} from '@/components/matchForm/matchDraft';
import { useConfirmBooking, useHoldSlot } from '@/hooks/api/bookings';
import type { ScreenProps } from '@/navigation/screens';
import type { ApiError } from '@/services/http';
import { toast } from '@/shared/toast';

export function useBookingForm({ route, navigation }: ScreenProps<'ConfirmBooking'>) {
  const { groupId, from } = route.params;
  const [hold, setHold] = useState(route.params.hold);
  const [lineup, setLineup] = useState(route.params.lineup ?? EMPTY_LINEUP);
  const [lineupError, setLineupError] = useState<string>();
  const [openTo, setOpenTo] = useState<LevelRange | null>(null);
  const { run: runConfirm, ...confirming } = useConfirmBooking();
  const { run: runHold, ...holding } = useHoldSlot();

  function changeLineup(next: Lineup) {
    setLineup(next);
    setLineupError(undefined);
    // Going back for another time keeps the players.
    navigation.dispatch({ ...CommonActions.setParams({ lineup: next }), source: from });
  }

  function showRefusal({ code, message, fields = {} }: ApiError) {
    if (code === 'slot_unavailable') setHold({ ...hold, holdExpires: null });
    if (Object.keys(fields).some((name) => name.startsWith('players'))) setLineupError(message);
    else toast.error(message);
  }

  async function confirm() {
    const booking = await runConfirm(
      { id: hold.id, players: toInvitees(lineup), groupId, ...toOpening(openTo) },
      { done: 'Court booked', onError: showRefusal },
    );
    if (!booking?.matchId) return;
    const match = { name: 'MatchDetail', params: { id: booking.matchId } };
    navigation.dispatch((state) => {
      const beneath = state.routes.filter(({ key }) => key !== from && key !== route.key);
      return CommonActions.reset({ ...state, index: beneath.length, routes: [...beneath, match] });
    });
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
