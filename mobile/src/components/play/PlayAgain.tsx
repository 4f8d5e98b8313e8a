import { formatDayTime, sameTimeNextWeek } from '@bwalo/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { repeatDraftOf } from '@/components/matchForm/matchDraft';
import { useMatchHabits } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import { useNow } from '@/hooks/useNow';
import { Button } from '@/shared/Button';
import { Note } from '@/shared/Note';

/** Offers next week's repeat of the latest match that the player organised. */
export function PlayAgain() {
  const navigation = useNavigation();
  const me = useMe();
  const now = useNow();
  const last = useMatchHabits({}).data?.matches.find(({ players }) => players.length > 1);
  if (!last) return null;
  const repeat = () => navigation.navigate('MatchForm', { draft: repeatDraftOf(last, me.id, now) });
  return (
    <Note
      icon="repeat"
      title={formatDayTime(sameTimeNextWeek(last.start, now))}
      text={`${last.club.name}, same players`}
      action={<Button small variant="outlined" label="Play again" onPress={repeat} />}
    />
  );
}
