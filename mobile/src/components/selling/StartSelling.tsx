import { formatWallet } from '@bwalo/core/rules/phone';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '@/hooks/api/me';
import { RowCard } from '@/shared/Card';
import { EmptyState } from '@/shared/EmptyState';
import { IconDisc } from '@/shared/Icon';
import { Row } from '@/shared/Row';

export function StartSelling() {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon="storefront-outline"
        title="Sell to players near you"
        text="One racket or a whole shop, with no fee."
      />
      <RowCard>
        <Row
          title="List it"
          detail="Add photos, a price and where to collect it."
          leading={<IconDisc name="camera-outline" />}
        />
        <Row
          title="The buyer pays first"
          detail="Bwalo holds the money until they collect."
          leading={<IconDisc name="shield-check-outline" />}
        />
        <Row
          chevron
          title="Enter their code and get paid"
          detail={formatWallet(useMe().wallet)}
          leading={<IconDisc name="wallet-outline" />}
          onPress={() => navigation.navigate('Wallet')}
        />
      </RowCard>
    </>
  );
}
