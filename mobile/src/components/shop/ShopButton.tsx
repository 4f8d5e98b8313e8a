import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@/shared/IconButton';

export function ShopButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon="shopping-outline" label="Shop" onPress={() => navigation.navigate('Shop')} />
  );
}
