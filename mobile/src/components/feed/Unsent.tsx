import { QueuedWriteCard } from '@/components/queue/QueuedWriteCard';
import { Button } from '@/shared/Button';
import { Note } from '@/shared/Note';
import type { PostDraft } from '@/store/postDraftSlice';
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

export const UnsentPost = QueuedWriteCard;
