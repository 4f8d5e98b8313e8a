import type { Me } from '@bwalo/core/api/me';
import { formatRating } from '@bwalo/core/rules/level';
import { ProfileFields } from '@/components/profileForm/ProfileFields';
import { type ProfileDraft, useProfileForm } from '@/components/profileForm/useProfileForm';
import { useMe } from '@/hooks/api/me';
import { useEditProfile } from '@/hooks/api/profiles';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { Note } from '@/shared/Note';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

const draftOf = (me: Me): Partial<ProfileDraft> => ({
  name: me.name,
  birthYear: String(me.birthYear),
  gender: me.gender ?? undefined,
  city: me.city ?? undefined,
  side: me.side ?? undefined,
  club: me.club,
  level: formatRating(me.rating),
});

export function EditProfileScreen({ route, navigation }: ScreenProps<'EditProfile'>) {
  const me = useMe();
  const form = useProfileForm(route.params?.draft ?? draftOf(me));
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const edit = useEditProfile();
  const isRated = me.ratingMatches > 0;

  const save = form.submit(async (profile) => {
    const saved = await edit.run(profile, {
      title: 'Changes to your profile',
      detail: `${profile.name} · ${profile.city}`,
      form: { screen: 'EditProfile', params: { draft: structuredClone(form.getValues()) } },
      replaces: route.params?.replaces,
      done: 'Profile saved',
      onError: (error) => form.showError(error, { clubId: 'club' }),
    });
    if (!saved) return;
    markSaved();
    navigation.goBack();
  });

  return (
    <StackScreen
      title="Edit profile"
      subtitle="How other players find you"
      footer={<Button label="Save profile" busy={edit.busy} onPress={save} />}
    >
      <ScrollBody>
        <ProfileFields form={form} hideLevel={isRated} />
        {isRated && (
          <Note
            icon="chart-line"
            title={`Level ${formatRating(me.rating)}`}
            text="You have a confirmed match, so only results move your level now."
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
