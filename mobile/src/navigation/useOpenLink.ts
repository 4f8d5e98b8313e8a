import type { Link } from '@bwalo/core/api/activity';
import { StackActions, useNavigation } from '@react-navigation/native';

const SCREENS: Record<Link['type'], string> = {
  match: 'MatchDetail',
  share: 'Receipt',
  tournament: 'Tournament',
  order: 'Order',
  player: 'Profile',
  club: 'Club',
  group: 'Chat',
};

/** Opens what a notice or a share is about, on top of the current screen. */
export function useOpenLink() {
  const navigation = useNavigation();
  return ({ type, id }: Link) => navigation.dispatch(StackActions.push(SCREENS[type], { id }));
}
