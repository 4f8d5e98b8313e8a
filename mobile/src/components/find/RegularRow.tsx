import type { Regular } from '@bwalo/core/api/find';
import { formatHours } from '@bwalo/core/rules/freeTime';
import { formatNearDay } from '@bwalo/core/rules/time';
import { useNow } from '@/hooks/useNow';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { IconButton } from '@/shared/IconButton';
import { Row } from '@/shared/Row';
import { Text } from '@/shared/Text';

export function RegularRow({ player, onRemove }: { player: Regular; onRemove: () => unknown }) {
  const { id, name, nextFree } = player;
  const open = useOpenLink();
  const now = useNow();
  return (
    <Row
      title={name}
      leading={<Avatar name={name} />}
      detail={
        nextFree ? (
          <Text variant="label" colour="good">
            {`Free ${formatNearDay(nextFree.from, now)}, ${formatHours(nextFree)}`}
          </Text>
        ) : (
          'No free time posted'
        )
      }
      onPress={() => open({ type: 'player', id })}
      action={
        <IconButton icon="close" colour="muted" label={`Remove ${name}`} onPress={onRemove} />
      }
    />
  );
}
