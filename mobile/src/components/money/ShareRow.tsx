import type { Share, ShareAction } from '@bwalo/core/api/payments';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/hooks/api/me';
import { usePollWhileRequested } from '@/hooks/api/payments';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { Button } from '@/shared/Button';
import { MenuSheet } from '@/shared/MenuSheet';
import { Row } from '@/shared/Row';
import { Text } from '@/shared/Text';
import { ShareStatusPill } from './ShareStatusPill';
import { useShareActions } from './useShareActions';

const PAYOUT_REMARKS = {
  held: 'held until collected',
  on_its_way: 'on its way',
  in_wallet: 'in your wallet',
};

function remarkOn(share: Share, myId: string): string | undefined {
  if (share.settledBy === 'own')
    return share.subject.type === 'match' ? 'pays the club' : 'organiser';
  if (share.settledBy === 'cash') return 'in cash';
  if (share.status === 'requested') return 'waiting for PIN';
  if (share.payeeId !== myId) return undefined;
  if (share.payout) return PAYOUT_REMARKS[share.payout];
  return share.status === 'pending' && share.askedAt && !share.payerId
    ? 'pay link sent'
    : undefined;
}

interface Props {
  share: Share;
  /** Titles the row by what it is for, where the person is already named, and offers Remind. */
  underPerson?: boolean;
}

/** One share with its live state. A tap opens all that can be done with it. */
export function ShareRow({ share, underPerson }: Props) {
  const me = useMe();
  const open = useOpenLink();
  const { all, menu, ...state } = useShareActions(share);
  const [isMenuOpen, setMenuOpen] = useState(false);
  usePollWhileRequested(share);

  const isRefund = share.kind === 'refund';
  const [personId, name] = isRefund
    ? [share.payeeId, share.payeeName]
    : [share.payerId, share.payerName];
  const amount = `${formatKwacha(share.amountMwk)}${isRefund ? ' refund' : ''}`;
  const hasFailed = share.status === 'failed';
  const wanted: (ShareAction | false | undefined)[] = [
    'pay',
    hasFailed && 'request',
    underPerson && 'remind',
  ];
  const quickAction = share.actions.find((action) => wanted.includes(action));
  const quick = quickAction && all[quickAction];

  const showDetails = () => open({ type: 'share', id: share.id });
  const onPress = menu.length > 0 ? () => setMenuOpen(true) : showDetails;
  const person = personId === me.id ? 'You' : name;
  return (
    <View role="group" aria-label={`${name}'s ${share.kind}`}>
      <Row
        title={underPerson ? amount : person}
        detail={
          <>
            {[underPerson ? share.description : amount, remarkOn(share, me.id)]
              .filter(Boolean)
              .join(' · ')}
            {hasFailed && quick && (
              <Text variant="label" colour="bad">
                {' · Failed'}
              </Text>
            )}
            {hasFailed && !!share.failure && `\n${share.failure}`}
          </>
        }
        leading={!underPerson && <Avatar name={name} />}
        trailing={!quick && <ShareStatusPill share={share} />}
        action={
          quick && (
            <Button
              small
              variant={quickAction === 'pay' ? 'filled' : 'outlined'}
              label={quick.label}
              onPress={quick.onPress}
              {...state}
            />
          )
        }
        onPress={share.payUrl ? onPress : undefined}
      />
      {isMenuOpen && (
        <MenuSheet
          title={name}
          subtitle={amount}
          items={[
            ...menu,
            { icon: 'receipt-text-outline', label: 'Details', onPress: showDetails },
          ]}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </View>
  );
}
