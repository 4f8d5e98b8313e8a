import { isUploaded } from '@bwalo/core/rules/photos';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { UploadProgress } from '@/components/photos/UploadProgress';
import { QueuedWriteCard } from '@/components/queue/QueuedWriteCard';
import { space } from '@/constants/theme';
import { Button } from '@/shared/Button';
import { Inline } from '@/shared/Layout';
import { Note } from '@/shared/Note';
import { useAppSelector, useIsOnline } from '@/store';
import type { PostDraft } from '@/store/postDraftSlice';
import type { QueuedWrite } from '@/store/queueSlice';
import { summaryOf } from './summaryOf';

export function DraftNote({ draft, onContinue }: { draft: PostDraft; onContinue: () => void }) {
  return (
    <Note
      title="Your draft"
      text={summaryOf(draft)}
      action={<Button small variant="outlined" label="Continue" onPress={onContinue} />}
    />
  );
}

/** A post in the queue, with its photos and how much of them has gone. */
export function UnsentPost({ write }: { write: QueuedWrite<{ photoUrls?: string[] }> }) {
  const { photoUrls = [] } = write.input;
  const isSending = useIsOnline() && !write.refusal;
  const sent = useAppSelector(({ uploads }) =>
    photoUrls.reduce(
      (sum, uri) =>
        sum + (isUploaded(uploads[uri]?.url ?? uri) ? 1 : (uploads[uri]?.progress ?? 0)),
      0,
    ),
  );
  if (photoUrls.length === 0) return <QueuedWriteCard write={write} />;
  return (
    <QueuedWriteCard write={write}>
      <Inline>
        {photoUrls.map((url, index) => (
          <Photo key={index} url={url} label={`Photo ${index + 1}`} style={styles.photo} />
        ))}
      </Inline>
      {isSending && <UploadProgress label="Uploading photos" progress={sent / photoUrls.length} />}
    </QueuedWriteCard>
  );
}

const styles = StyleSheet.create({ photo: { width: 56, height: 56, borderRadius: space.sm } });
