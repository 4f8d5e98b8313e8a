import { useState } from 'react';
import { PostsBy } from '@/components/feed/PostsBy';
import { LevelCard } from '@/components/profiles/LevelCard';
import { PlayerMenu } from '@/components/profiles/PlayerMenu';
import { ProfileCard } from '@/components/profiles/ProfileCard';
import { ProfileClubs } from '@/components/profiles/ProfileClubs';
import { RecentResults } from '@/components/profiles/RecentResults';
import { QueuedWriteCard } from '@/components/queue/QueuedWriteCard';
import { useMe } from '@/hooks/api/me';
import { useEditProfile, useProfile } from '@/hooks/api/profiles';
import type { ScreenProps } from '@/navigation/screens';
import { NotLoaded } from '@/shared/Loaded';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>) {
  const { id } = route.params;
  const isOwn = useMe().id === id;
  const remote = useProfile(id);
  const profile = remote.data;
  const { queued } = useEditProfile();
  const [isMenuOpen, setMenuOpen] = useState(false);

  return (
    <StackScreen
      title="Profile"
      subtitle={profile?.city}
      actions={[
        isOwn
          ? {
              icon: 'cog-outline',
              label: 'Settings',
              onPress: () => navigation.navigate('Settings'),
            }
          : profile && {
              icon: 'dots-vertical',
              label: 'Player options',
              onPress: () => setMenuOpen(true),
            },
      ]}
    >
      <ScrollBody onRefresh={remote.refresh}>
        {isOwn &&
          queued.map((write) => <QueuedWriteCard key={write.idempotencyKey} write={write} />)}
        {profile ? (
          <>
            <ProfileCard profile={profile} />
            <LevelCard profile={profile} />
            <RecentResults profile={profile} />
            <ProfileClubs profile={profile} />
            <PostsBy type="user" id={id} name={profile.name} />
          </>
        ) : (
          <NotLoaded remote={remote} />
        )}
      </ScrollBody>
      {isMenuOpen && profile && <PlayerMenu profile={profile} onClose={() => setMenuOpen(false)} />}
    </StackScreen>
  );
}
