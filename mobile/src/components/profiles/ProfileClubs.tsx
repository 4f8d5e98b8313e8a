import type { Profile } from '@bwalo/core/api/profiles';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '@/hooks/api/me';
import { useOpenLink } from '@/navigation/useOpenLink';
import { MenuCard, type MenuItem } from '@/shared/MenuSheet';

/** The player's home club and, on their own profile, the clubs that they run. */
export function ProfileClubs({ profile: { id, club } }: { profile: Profile }) {
  const me = useMe();
  const navigation = useNavigation();
  const open = useOpenLink();
  const managed = (id === me.id ? me.adminOfClubs : []).map((own): MenuItem => ({
    icon: 'shield-account-outline',
    label: `Manage ${own.name}`,
    detail: 'Courts, bookings and tournaments',
    onPress: () => navigation.navigate('ClubAdmin', { id: own.id }),
  }));
  if (!club && managed.length === 0) return null;
  const home: MenuItem | false = !!club && {
    icon: 'home-outline',
    label: club.name,
    detail: `Home club · ${club.city}`,
    onPress: () => open({ type: 'club', id: club.id }),
  };
  return <MenuCard items={[home, ...managed]} />;
}
