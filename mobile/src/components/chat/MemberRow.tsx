import type { Group } from '@bwalo/core/api/chat';
import type { Player } from '@bwalo/core/api/players';
import { firstName } from '@bwalo/core/rules/text';
import { PlayerRow } from '@/components/players/PlayerRow';
import { useRemoveMember } from '@/hooks/api/chat';
import { useMe } from '@/hooks/api/me';
import { useOpenLink } from '@/navigation/useOpenLink';
import { useConfirm } from '@/shared/Confirm';
import { IconButton } from '@/shared/IconButton';
import { Pill } from '@/shared/Pill';

export function MemberRow({ group, member }: { group: Group; member: Player }) {
  const me = useMe();
  const open = useOpenLink();
  const confirm = useConfirm();
  const removal = useRemoveMember();
  const name = firstName(member.name);

  async function remove() {
    const isSure = await confirm({
      title: `Remove ${name}?`,
      message: `${name} will no longer see this group or its messages.`,
      action: 'Remove',
      isDestructive: true,
    });
    if (isSure) await removal.run({ id: group.id, userId: member.id }, { done: `${name} removed` });
  }

  function action() {
    if (member.id === group.ownerId) return <Pill label="Owner" />;
    if (member.id === me.id) return <Pill tone="neutral" label="You" />;
    if (group.ownerId !== me.id) return null;
    const label = `Remove ${member.name}`;
    return (
      <IconButton icon="account-minus-outline" colour="muted" label={label} onPress={remove} />
    );
  }

  return (
    <PlayerRow
      player={member}
      action={action()}
      onPress={() => open({ type: 'player', id: member.id })}
    />
  );
}
