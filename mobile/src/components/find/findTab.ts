import { type NavigationProp, useNavigation, useRoute } from '@react-navigation/native';

interface FindParams {
  segment?: 'open' | 'four' | 'available';
  /** Which of the player's free times Available shows. */
  windowId?: string;
}

/** The params with which `Tabs` opens a part of Find. */
export const findTab = (params: FindParams) => ({ screen: 'Find', params }) as const;

export function useFindParams() {
  const navigation = useNavigation<NavigationProp<{ Find: FindParams }>>();
  const params: FindParams = useRoute().params ?? {};
  return { ...params, show: (next: FindParams) => navigation.setParams(next) };
}
