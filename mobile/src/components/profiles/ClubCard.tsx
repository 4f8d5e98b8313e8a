import type { ClubPage } from '@bwalo/core/api/profiles';
import { useNavigation } from '@react-navigation/native';
import { FollowButton } from '@/components/players/FollowButton';
import { IconDisc } from '@/shared/Icon';
import { Text } from '@/shared/Text';
import { IdentityCard, PORTRAIT_SIZE } from './IdentityCard';
import { Stats } from './Stats';

export function ClubCard({ club }: { club: ClubPage }) {
  const navigation = useNavigation();
  const { id, name } = club;
  const open = (list: 'ClubPlayers' | 'Followers') => () => navigation.navigate(list, { id, name });
  return (
    <IdentityCard
      portrait={<IconDisc name="map-marker-outline" size={PORTRAIT_SIZE} />}
      name={name}
      detail={club.bookable ? 'Takes bookings in Bwalo' : 'Book with the club itself'}
      action={<FollowButton prominent type="club" target={club} />}
    >
      {!!club.about && <Text>{club.about}</Text>}
      <Stats
        stats={[
          { label: 'Players', value: club.playerCount, onPress: open('ClubPlayers') },
          {
            label: club.followerCount === 1 ? 'Follower' : 'Followers',
            value: club.followerCount,
            onPress: open('Followers'),
          },
        ]}
      />
    </IdentityCard>
  );
}
