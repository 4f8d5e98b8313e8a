import type { Share } from '@bwalo/core/api/payments';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { formatDay } from '@bwalo/core/rules/time';
import { useMe } from '@/hooks/api/me';
import { useOpenLink } from '@/navigation/useOpenLink';
import { AvatarIfRoom } from '@/shared/Avatar';
import { Stack } from '@/shared/Layout';
import { Row } from '@/shared/Row';
import { Text } from '@/shared/Text';

const WAYS = {
  wallet: 'Mobile money',
  cash: 'Cash',
  waiver: 'Waived',
  void: 'No longer owed',
  own: '',
};

export function HistoryRow({ share }: { share: Share }) {
  const open = useOpenLink();
  const isIncoming = share.payeeId === useMe().id;
  const name = isIncoming ? share.payerName : share.payeeName;
  const [sign, colour] = isIncoming ? (['+', 'good'] as const) : (['−', 'text'] as const);
  const isPaid = share.status === 'paid';
  return (
    <Row
      title={name}
      detail={
        formatDay(share.settledAt ?? share.createdAt) + (share.kind === 'refund' ? ' · refund' : '')
      }
      leading={<AvatarIfRoom name={name} />}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="strong" colour={isPaid ? colour : 'muted'}>
            {`${isPaid ? sign : ''}${formatKwacha(share.amountMwk)}`}
          </Text>
          <Text variant="caption">{share.settledBy && WAYS[share.settledBy]}</Text>
        </Stack>
      }
      onPress={() => open({ type: 'share', id: share.id })}
    />
  );
}
