import type { Order } from '@bwalo/core/api/orders';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { formatPhone } from '@bwalo/core/rules/phone';
import { isOpenOrder } from '@bwalo/core/rules/shop';
import { DELETED_PLAYER_NAME, firstName } from '@bwalo/core/rules/text';
import { Linking } from 'react-native';
import { CollectionPoint } from '@/components/shop/CollectionPoint';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { Card, RowCard } from '@/shared/Card';
import { IconButton } from '@/shared/IconButton';
import { Row } from '@/shared/Row';
import { Timeline } from '@/shared/Timeline';
import { toast } from '@/shared/toast';
import { OrderHeadline } from './OrderHeadline';
import { OrderHero } from './OrderHero';
import { OrderMenu } from './OrderMenu';
import { OrderMoneyNote } from './OrderMoneyNote';
import { stepsOf } from './orderSteps';

interface Props {
  order: Order;
  isBuyer: boolean;
}

const call = (phone: string) =>
  Linking.openURL(`tel:${phone}`).catch(() => toast.error("This device can't make calls."));

function OtherParty({ order, isBuyer }: Props) {
  const open = useOpenLink();
  const { otherName, otherPhone } = order;
  const openProfile = () => open({ type: 'player', id: isBuyer ? order.sellerId : order.buyerId });
  const number = otherPhone
    ? formatPhone(otherPhone)
    : order.status === 'reserved' && 'number shown once paid';
  return (
    <RowCard>
      <Row
        title={otherName}
        detail={[isBuyer ? 'Seller' : 'Buyer', number].filter(Boolean).join(' · ')}
        leading={<Avatar name={otherName} />}
        onPress={otherName === DELETED_PLAYER_NAME ? undefined : openProfile}
        action={
          !!otherPhone && (
            <IconButton
              icon="phone-outline"
              colour="primary"
              label={`Call ${firstName(otherName)}`}
              onPress={() => call(otherPhone)}
            />
          )
        }
      />
    </RowCard>
  );
}

export function OrderDetails(props: Props) {
  const { order, isBuyer } = props;
  const { pickup, qty, priceMwk } = order;
  return (
    <>
      <Card role="group" aria-label="Ordered item">
        <OrderHeadline
          order={order}
          detail={qty > 1 ? `${formatKwacha(priceMwk)} each` : 'One item'}
        />
      </Card>
      <OrderHero {...props} />
      <OrderMoneyNote {...props} />
      <Card>
        <Timeline steps={stepsOf(order, isBuyer)} />
      </Card>
      <OtherParty {...props} />
      {pickup && isOpenOrder(order) && <CollectionPoint {...pickup} />}
      <OrderMenu {...props} />
    </>
  );
}
