import { MAX_PHOTOS } from '@bwalo/core/api/media';
import { MAX_POST_LENGTH } from '@bwalo/core/api/posts';
import { codePointLength, groupDigits } from '@bwalo/core/rules/text';
import { StyleSheet } from 'react-native';
import { usePostForm } from '@/components/feed/usePostForm';
import { PhotosField } from '@/components/photos/PhotosField';
import { useMe } from '@/hooks/api/me';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { ChoiceChips } from '@/shared/Chip';
import { Inline, Stack } from '@/shared/Layout';
import { ScrollBody } from '@/shared/ScrollBody';
import { Section } from '@/shared/Section';
import { StackScreen } from '@/shared/StackScreen';
import { Text } from '@/shared/Text';
import { FormTextField } from '@/shared/TextField';

export function NewPostScreen(props: ScreenProps<'NewPost'>) {
  const { adminOfClubs } = useMe();
  const { form, text, clubId, photos, post, busy, hasDraft, discard } = usePostForm(props);
  const club = adminOfClubs.find(({ id }) => id === clubId);
  const voices = [
    { value: null, label: 'Yourself' },
    ...adminOfClubs.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const length = codePointLength(text.trim());
  return (
    <StackScreen
      title={props.route.params?.replaces ? 'Edit post' : 'New post'}
      subtitle={club ? `For followers of ${club.name}` : 'For your followers and your profile'}
      actions={[
        hasDraft && { icon: 'trash-can-outline', label: 'Discard draft', onPress: discard },
      ]}
      footer={
        <Button
          label="Post"
          busy={busy}
          disabledReason={photos.preparingCount > 0 ? 'Getting your photos ready…' : undefined}
          onPress={post}
        />
      }
    >
      <ScrollBody>
        {(adminOfClubs.length > 0 || !!clubId) && (
          <Section title="Post as">
            <ChoiceChips
              options={voices}
              value={clubId}
              onChange={(chosen) => form.setValue('clubId', chosen, { shouldDirty: true })}
            />
          </Section>
        )}
        <Stack gap="sm">
          <Inline justify="space-between">
            <Text variant="heading">Your post</Text>
            <Text variant="label" colour={length > MAX_POST_LENGTH ? 'bad' : 'muted'}>
              {`${groupDigits(length)} / ${groupDigits(MAX_POST_LENGTH)}`}
            </Text>
          </Inline>
          <FormTextField
            control={form.control}
            name="text"
            label="Your post"
            hideLabel
            multiline
            placeholder={club ? "What's on at the club?" : 'How did the game go?'}
            style={styles.text}
          />
        </Stack>
        <PhotosField
          drafts={photos}
          hint={`Up to ${MAX_PHOTOS}. They are made smaller to save your data.`}
        />
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 156, maxHeight: 240 } });
