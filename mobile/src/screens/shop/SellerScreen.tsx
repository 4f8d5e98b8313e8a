import { SellerDashboard } from '@/components/selling/SellerDashboard';
import { StartSelling } from '@/components/selling/StartSelling';
import { useSelling } from '@/hooks/api/orders';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { Loaded } from '@/shared/Loaded';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

export function SellerScreen({ navigation }: ScreenProps<'Seller'>) {
  const remote = useSelling({});
  const selling = remote.data;
  const isSeller = selling && selling.listingCount + Object.keys(selling.orderCounts).length > 0;
  return (
    <StackScreen
      title="Seller dashboard"
      subtitle="Your listings and incoming orders"
      footer={
        selling && (
          <Button
            icon="plus"
            label={isSeller ? 'New listing' : 'Start selling'}
            onPress={() => navigation.navigate('ListingForm')}
          />
        )
      }
    >
      {isSeller ? (
        <SellerDashboard selling={selling} onRefresh={remote.refresh} />
      ) : (
        <ScrollBody onRefresh={remote.refresh}>
          <Loaded remote={remote}>{() => <StartSelling />}</Loaded>
        </ScrollBody>
      )}
    </StackScreen>
  );
}
