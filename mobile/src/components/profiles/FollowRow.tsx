import type { FollowEntry } from '@bwalo/core/api/profiles';
import { FollowButton } from '@/components/players/FollowButton';
import { PlayerRow } from '@/components/players/PlayerRow';
import { useMe } from '@/hooks/api/me';
import { useOpenLink } from '@/navigation/useOpenLink';
import { ClubRow } from './ClubRow';

/** A player or a club in a list: a tap opens them, and a button follows them. */
export function FollowRow({ entry }: { entry: FollowEntry }) {
  const me = useMe();
  const open = useOpenLink();
  const { id, rating } = entry;
  if (rating === null)
    return <ClubRow club={entry} action={<FollowButton type="club" target={entry} />} />;
  return (
    <PlayerRow
      player={{ ...entry, rating }}
      onPress={() => open({ type: 'player', id })}
      action={id !== me.id && <FollowButton type="user" target={entry} />}
    />
  );
}
