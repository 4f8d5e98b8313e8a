import { ProfileFields } from '@/components/profileForm/ProfileFields';
import { useProfileForm } from '@/components/profileForm/useProfileForm';
import { useSignOut } from '@/hooks/api/auth';
import { useSetUpProfile } from '@/hooks/api/me';
import { Button } from '@/shared/Button';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

export function ProfileSetupScreen() {
  const form = useProfileForm({ name: '', birthYear: '', side: 'both', club: null, level: '2.5' });
  const save = useSetUpProfile();
  const signOut = useSignOut();
  const submit = form.submit((profile) => save.run(profile, { onError: form.showError }));
  return (
    <StackScreen
      title="Set up your profile"
      subtitle="So friends can find you, and games suit you"
      actions={[{ icon: 'logout', label: 'Sign out', onPress: signOut }]}
      footer={<Button label="Start playing" busy={save.busy} onPress={submit} />}
    >
      <ScrollBody>
        <ProfileFields form={form} />
      </ScrollBody>
    </StackScreen>
  );
}
