import type { Profile } from '@bwalo/core/api/profiles';
import { firstName, groupDigits } from '@bwalo/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { FollowButton } from '@/components/players/FollowButton';
import { SIDES } from '@/components/profileForm/ProfileFields';
import { useMe } from '@/hooks/api/me';
import { useUnblock } from '@/hooks/api/players';
import { useEditProfile } from '@/hooks/api/profiles';
import { Avatar } from '@/shared/Avatar';
import { Button } from '@/shared/Button';
import { IdentityCard, PORTRAIT_SIZE } from './IdentityCard';
import { Stats } from './Stats';

function MainAction({ profile }: { profile: Profile }) {
  const me = useMe();
  const navigation = useNavigation();
  const { run: unblock, ...state } = useUnblock();
  const { queued } = useEditProfile();
  const { id, name } = profile;
  if (id === me.id) {
    // An unsent edit has its own Edit, which starts from what was typed.
    if (queued.length > 0) return null;
    const edit = () => navigation.navigate('EditProfile');
    return <Button small variant="outlined" label="Edit" onPress={edit} />;
  }
  if (!profile.isBlocked) return <FollowButton prominent type="user" target={profile} />;
  const done = `${firstName(name)} is unblocked`;
  return (
    <Button
      small
      variant="outlined"
      label="Unblock"
      {...state}
      onPress={() => unblock({ id }, { done })}
    />
  );
}

export function ProfileCard({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const { id, name, nationalPosition } = profile;
  const open = (list: 'Results' | 'Followers' | 'Following') => () =>
    navigation.navigate(list, { id, name });
  const side = SIDES.find(({ value }) => value === profile.side)?.label;
  return (
    <IdentityCard
      portrait={<Avatar name={name} size={PORTRAIT_SIZE} />}
      name={name}
      detail={[side, profile.club?.name].filter(Boolean).join(' · ')}
      action={<MainAction profile={profile} />}
    >
      <Stats
        stats={[
          {
            label: profile.matchCount === 1 ? 'Match' : 'Matches',
            value: profile.matchCount,
            onPress: open('Results'),
          },
          nationalPosition
            ? { label: 'National', value: `#${groupDigits(nationalPosition)}` }
            : { label: 'Unranked', value: '–' },
          {
            label: profile.followerCount === 1 ? 'Follower' : 'Followers',
            value: profile.followerCount,
            onPress: open('Followers'),
          },
          { label: 'Following', value: profile.followingCount, onPress: open('Following') },
        ]}
      />
    </IdentityCard>
  );
}
