import type { FollowTarget } from '@bwalo/core/api/players';
import { useFollowing } from '@/hooks/api/players';
import { Button } from '@/shared/Button';

interface Props {
  type: FollowTarget['type'];
  target: { id: string; name: string; isFollowed: boolean };
  /** Filled, where following is the screen's main action. */
  prominent?: boolean;
}

export function FollowButton({ type, target, prominent }: Props) {
  const { isFollowed, toggle } = useFollowing(
    { type, id: target.id },
    target.name,
    target.isFollowed,
  );
  const label = isFollowed ? 'Following' : 'Follow';
  const variants = prominent ? (['filled', 'outlined'] as const) : (['outlined', 'text'] as const);
  return (
    <Button
      small
      label={label}
      spokenLabel={`${label} ${target.name}`}
      variant={variants[isFollowed ? 1 : 0]}
      onPress={toggle}
    />
  );
}
