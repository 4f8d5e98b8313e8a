import { chatRoutes } from '@bwalo/core/api/chat';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DraftPhotos } from '@/components/photos/DraftPhotos';
import { colours, radius, space, tones, TOUCH_TARGET } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePhotoDrafts } from '@/hooks/usePhotoDrafts';
import type { OpenGroup } from '@/hooks/useThread';
import { Button } from '@/shared/Button';
import { FieldError } from '@/shared/FieldFrame';
import { Icon } from '@/shared/Icon';
import { IconButton } from '@/shared/IconButton';
import { Inline } from '@/shared/Layout';
import { MenuSheet } from '@/shared/MenuSheet';
import { Note } from '@/shared/Note';
import { Touchable } from '@/shared/Touchable';
import { useAppDispatch } from '@/store';
import { queueMessage } from '@/store/messages';
import { MatchChooserSheet } from './MatchChooserSheet';
import { MessageInput } from './MessageInput';
import { useDraftText } from './useDraftText';
import { useUnsent } from './useUnsent';

interface Props {
  group: OpenGroup;
  /** The key of an unsent message that this one takes the place of. */
  replaces?: string;
  onEditEnd: () => void;
}

export function Composer({ group, replaces, onEditEnd }: Props) {
  const dispatch = useAppDispatch();
  const editing = useUnsent(group.id).find(({ idempotencyKey }) => idempotencyKey === replaces);
  const [text, setText] = useDraftText(group.id, editing && (editing.input.text ?? ''));
  const editedPhoto = editing?.input.photoUrl;
  const photos = usePhotoDrafts({ initial: editedPhoto ? [editedPhoto] : [] });
  const [sheet, setSheet] = useState<'attach' | 'match'>();
  const closeSheet = () => setSheet(undefined);
  useDiscardGuard(photos.urls.length > 0);

  const typed = chatRoutes.send.input.shape.text.safeParse(text);
  const canSend =
    typed.success && (!!typed.data || photos.urls.length > 0) && photos.preparingCount === 0;

  function send() {
    // Each photo is a message, and the text goes under the last.
    const { urls } = photos;
    const last = { text: typed.data || undefined, photoUrl: urls.at(-1) };
    for (const content of [...urls.slice(0, -1).map((photoUrl) => ({ photoUrl })), last])
      dispatch(queueMessage(group, content, replaces));
    setText('');
    photos.clear();
    if (replaces) onEditEnd();
  }

  return (
    <>
      {editing && (
        <Note
          title="Editing an unsent message"
          action={<Button small variant="text" label="Cancel" onPress={onEditEnd} />}
        />
      )}
      <DraftPhotos drafts={photos} />
      <FieldError message={typed.error?.issues[0]?.message} />
      <Inline align="flex-end" gap="xs" style={styles.bar}>
        <IconButton
          icon="plus"
          label="Attach"
          colour="primary"
          onPress={() => setSheet('attach')}
        />
        <MessageInput
          placeholder={photos.urls.length > 0 ? 'Add a caption' : 'Message'}
          value={text}
          onChangeText={setText}
        />
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          accessibilityHint={canSend ? undefined : 'Type a message or attach a photo first.'}
          onPress={send}
          style={[styles.send, canSend && styles.ready]}
        >
          <Icon name="send" size={20} colour={canSend ? 'onDark' : 'muted'} />
        </Touchable>
      </Inline>
      {sheet === 'attach' && (
        <MenuSheet
          title="Attach"
          items={[
            photos.room > 0 && {
              icon: 'image-outline',
              label: 'Choose photos',
              onPress: () => photos.add('library'),
            },
            photos.room > 0 && {
              icon: 'camera-outline',
              label: 'Take a photo',
              onPress: () => photos.add('camera'),
            },
            { icon: 'tennis-ball', label: 'Share a match', onPress: () => setSheet('match') },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'match' && (
        <MatchChooserSheet
          onPick={(matchId) => dispatch(queueMessage(group, { matchId }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginLeft: -space.md, marginRight: -space.xs },
  send: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.neutral.fill,
  },
  ready: { backgroundColor: colours.primary },
});
