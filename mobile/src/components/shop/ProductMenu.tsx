import type { Product } from '@bwalo/core/api/products';
import { firstName } from '@bwalo/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { useMe } from '@/hooks/api/me';
import { useBlock } from '@/hooks/api/players';
import { useDeleteListing } from '@/hooks/api/products';
import { useConfirm } from '@/shared/Confirm';
import { type MenuItem, MenuSheet } from '@/shared/MenuSheet';

export function ProductMenu({ product, onClose }: { product: Product; onClose: () => void }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const block = useBlock();
  const deletion = useDeleteListing();
  const [isReporting, setReporting] = useState(false);
  const { id, sellerId, sellerName } = product;
  const isMine = sellerId === useMe().id;
  if (isReporting) return <ReportSheet target={{ type: 'product', id }} onClose={onClose} />;

  async function deleteListing() {
    const isSure = await confirm({
      title: 'Delete this listing?',
      message: "Orders already made for it go on. This can't be undone.",
      action: 'Delete listing',
      cancel: 'Keep it',
      isDestructive: true,
    });
    if (isSure && (await deletion.run({ id }, { done: 'Listing deleted' }))) navigation.goBack();
  }

  const forSeller: MenuItem[] = [
    {
      icon: 'storefront-outline',
      label: 'Seller dashboard',
      onPress: () => navigation.navigate('Seller', undefined, { pop: true }),
    },
    {
      icon: 'trash-can-outline',
      label: 'Delete listing',
      isDestructive: true,
      onPress: deleteListing,
    },
  ];
  const forBuyer: MenuItem[] = [
    {
      icon: 'flag-outline',
      label: 'Report listing',
      staysOpen: true,
      onPress: () => setReporting(true),
    },
    {
      icon: 'account-cancel-outline',
      label: `Block ${firstName(sellerName)}`,
      isDestructive: true,
      onPress: () => block({ id: sellerId, name: sellerName }),
    },
  ];
  return <MenuSheet title="This listing" items={isMine ? forSeller : forBuyer} onClose={onClose} />;
}
