import { isSeated, spotsLeft } from '@bwalo/core/rules/openSeats';
import { useState } from 'react';
import { BookingNote } from '@/components/booking/BookingNote';
import { SeatOffer } from '@/components/find/OpenSeats';
import { Court } from '@/components/matches/Court';
import { GuestInvitation } from '@/components/matches/GuestInvitation';
import { MatchFooter } from '@/components/matches/MatchFooter';
import { whenOf } from '@/components/matches/matchMoney';
import { MatchShares, MoneySummary } from '@/components/matches/MatchShares';
import { useMatchMenu } from '@/components/matches/useMatchMenu';
import { MatchScore } from '@/components/scores/MatchScore';
import { useListedMatch, useMatch } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import { useWatch } from '@/hooks/useWatch';
import type { ScreenProps } from '@/navigation/screens';
import { useOpenLink } from '@/navigation/useOpenLink';
import { NotLoaded } from '@/shared/Loaded';
import { MenuCard, MenuSheet } from '@/shared/MenuSheet';
import { Note } from '@/shared/Note';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

function TournamentLink({ id }: { id: string }) {
  const open = useOpenLink();
  const onPress = () => open({ type: 'tournament', id });
  const detail = 'See the draw and the other results';
  return <MenuCard items={[{ icon: 'trophy-outline', label: 'Tournament', detail, onPress }]} />;
}

export function MatchDetailScreen({ route, navigation }: ScreenProps<'MatchDetail'>) {
  const { id } = route.params;
  const me = useMe();
  const remote = useMatch({ id });
  const match = remote.data;
  const listed = useListedMatch(id);
  const summary = match ?? listed;
  const menu = useMatchMenu(match);
  const [isMenuOpen, setMenuOpen] = useState(false);
  useWatch(id);
  const canEdit = match?.actions.includes('edit');
  const edit = () => navigation.navigate('MatchForm', { editing: match });
  // Until the match starts there is no score to enter, so the money comes first.
  const isAhead = summary?.status === 'scheduled';
  // Find's list holds all that someone who might join would see.
  const isOfferEnough =
    remote.error?.code === 'offline' &&
    !!listed &&
    spotsLeft(listed) > 0 &&
    !isSeated(listed, me.id);

  return (
    <StackScreen
      title={summary?.club.name ?? 'Match'}
      subtitle={summary && [whenOf(summary), summary.courtName].filter(Boolean).join(' · ')}
      actions={[
        menu.length > 0 && {
          icon: 'dots-vertical',
          label: 'Match options',
          onPress: () => setMenuOpen(true),
        },
      ]}
      footer={summary && <MatchFooter match={summary} shares={match?.shares} />}
    >
      <ScrollBody onRefresh={remote.refresh}>
        {summary?.status === 'cancelled' && (
          <Note
            tone="neutral"
            icon="cancel"
            title="Cancelled"
            text="Unpaid shares are waived, and paid ones are refunded."
          />
        )}
        {match?.actions.includes('accept') && <GuestInvitation match={match} />}
        {summary && <Court match={summary} onFillSeat={canEdit ? edit : undefined} />}
        {summary && <BookingNote match={summary} />}
        {summary && !isAhead && <MatchScore match={summary} />}
        {match ? (
          <MatchShares match={match} />
        ) : (
          <>
            {!!summary?.shares.length && <MoneySummary match={summary} />}
            {summary && <SeatOffer match={summary} />}
            {!isOfferEnough && <NotLoaded remote={remote} />}
          </>
        )}
        {isAhead && <MatchScore match={summary} />}
        {!!summary?.tournamentId && <TournamentLink id={summary.tournamentId} />}
      </ScrollBody>
      {isMenuOpen && (
        <MenuSheet title="This match" items={menu} onClose={() => setMenuOpen(false)} />
      )}
    </StackScreen>
  );
}
