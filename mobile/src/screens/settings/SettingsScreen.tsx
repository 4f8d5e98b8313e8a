import { formatPhone, formatWallet } from '@bwalo/core/rules/phone';
import { useSignOut } from '@/hooks/api/auth';
import { useMe } from '@/hooks/api/me';
import type { ScreenProps } from '@/navigation/screens';
import { Avatar } from '@/shared/Avatar';
import { RowCard } from '@/shared/Card';
import { MenuCard } from '@/shared/MenuSheet';
import { Row } from '@/shared/Row';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const me = useMe();
  const signOut = useSignOut();
  return (
    <StackScreen title="Settings" subtitle="Your wallet and account">
      <ScrollBody>
        <RowCard>
          <Row
            title={me.name}
            detail={`Signed in with ${formatPhone(me.phone)}`}
            leading={<Avatar name={me.name} size={52} />}
          />
        </RowCard>
        {me.adminOfClubs.length > 0 && (
          <MenuCard
            items={me.adminOfClubs.map(({ id, name, city }) => ({
              icon: 'view-dashboard-outline',
              label: `${name}, ${city}`,
              detail: 'Club dashboard',
              onPress: () => navigation.navigate('ClubAdmin', { id }),
            }))}
          />
        )}
        <MenuCard
          items={[
            {
              icon: 'wallet-outline',
              label: 'Wallet',
              detail: formatWallet(me.wallet),
              onPress: () => navigation.navigate('Wallet'),
            },
            {
              icon: 'account-cancel-outline',
              label: 'Blocked players',
              onPress: () => navigation.navigate('BlockedPlayers'),
            },
          ]}
        />
        <MenuCard
          items={[
            { icon: 'logout', label: 'Sign out', onPress: signOut },
            {
              icon: 'delete-outline',
              label: 'Delete account',
              isDestructive: true,
              onPress: () => navigation.navigate('DeleteAccount'),
            },
          ]}
        />
      </ScrollBody>
    </StackScreen>
  );
}
