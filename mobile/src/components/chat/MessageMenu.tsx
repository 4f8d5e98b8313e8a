import { firstName } from '@bwalo/core/rules/text';
import { useDeleteMessage } from '@/hooks/api/chat';
import { useBlock } from '@/hooks/api/players';
import { useOpenLink } from '@/navigation/useOpenLink';
import { usePlatform } from '@/services/platform';
import { useConfirm } from '@/shared/Confirm';
import { type MenuItem, MenuSheet } from '@/shared/MenuSheet';
import { useAppDispatch } from '@/store';
import { writeRemoved, writeUpdated } from '@/store/queueSlice';
import { sendQueue } from '@/store/sendQueue';
import type { ThreadRow } from './threadRows';
import type { Unsent } from './useUnsent';

type Items = (MenuItem | false)[];

interface Props {
  row: ThreadRow;
  onEdit: (key: string) => void;
  onClose: () => void;
}

export function MessageMenu({ row: { message, unsent, isMine }, onEdit, onClose }: Props) {
  const { id, text, senderId, senderName } = message;
  const dispatch = useAppDispatch();
  const { share } = usePlatform().device;
  const open = useOpenLink();
  const confirm = useConfirm();
  const block = useBlock();
  const deletion = useDeleteMessage();

  async function remove() {
    const isSure = await confirm({
      title: 'Delete this message?',
      message: 'It goes for everyone in the group.',
      action: 'Delete',
      isDestructive: true,
    });
    if (isSure) await deletion.run({ id });
  }

  async function discard(key: string) {
    const question = { title: 'Discard this message?', message: "It won't be sent." };
    if (await confirm({ ...question, action: 'Discard', isDestructive: true }))
      dispatch(writeRemoved(key));
  }

  function retry(idempotencyKey: string) {
    dispatch(writeUpdated({ idempotencyKey, refusal: undefined }));
    void dispatch(sendQueue());
  }

  const forUnsent = ({ idempotencyKey: key, wasSent, refusal, form }: Unsent): Items => [
    !!(refusal ?? wasSent) && { icon: 'refresh', label: 'Try again', onPress: () => retry(key) },
    !wasSent && !!form && { icon: 'pencil-outline', label: 'Edit', onPress: () => onEdit(key) },
    !wasSent && {
      icon: 'delete-outline',
      label: 'Discard',
      isDestructive: true,
      onPress: () => discard(key),
    },
  ];
  const forMine: Items = [
    {
      icon: 'delete-outline',
      label: 'Delete for everyone',
      detail: deletion.disabledReason,
      isDestructive: true,
      onPress: remove,
    },
  ];
  const forTheirs: Items = [
    {
      icon: 'account-outline',
      label: 'View profile',
      onPress: () => open({ type: 'player', id: senderId }),
    },
    {
      icon: 'account-cancel-outline',
      label: `Block ${firstName(senderName)}`,
      isDestructive: true,
      onPress: () => block({ id: senderId, name: senderName }),
    },
  ];

  return (
    <MenuSheet
      title={isMine ? 'Your message' : `${firstName(senderName)}'s message`}
      items={[
        !!text && { icon: 'content-copy', label: 'Copy or share', onPress: () => share(text) },
        ...(unsent ? forUnsent(unsent) : isMine ? forMine : forTheirs),
      ]}
      onClose={onClose}
    />
  );
}
