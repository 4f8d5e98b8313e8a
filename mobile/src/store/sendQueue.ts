import { SECOND } from '@bwalo/core/rules/time';
import { type Answer, isPassing } from '@/services/http';
import type { Thunk } from '.';
import { markStale } from './markStale';
import { photosToUpload, withUploaded } from './queuedPhotos';
import {
  type QueuedWrite,
  writeAnswered,
  writeQueued,
  writeRemoved,
  writeUpdated,
} from './queueSlice';
import { uploadPhoto } from './uploadPhoto';

const FORM_PATIENCE = 6 * SECOND;

/** Forms that are still open, waiting to hear how their write went. */
const waitingForms = new Map<string, (answer: Answer | 'queued') => void>();
let isSending = false;

/** Uploads the next of a write's photos and gives null, or else gives the write's answer. */
const sendNextPart =
  (write: QueuedWrite): Thunk<Promise<Answer | null>> =>
  async (dispatch, _getState, { live }) => {
    const { idempotencyKey, input } = write;
    const [uri] = photosToUpload(input);
    if (!uri) {
      dispatch(writeUpdated({ idempotencyKey, wasSent: true }));
      return live.send(write);
    }
    const upload = await dispatch(uploadPhoto(uri));
    if (upload.error) return upload;
    dispatch(writeUpdated({ idempotencyKey, input: withUploaded(input, uri, upload.data.url) }));
    return null;
  };

/** Sends queued writes in order, and stops at the first that gets no proper answer. */
export const sendQueue = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  if (isSending) return;
  isSending = true;
  for (;;) {
    const { app, queue } = getState();
    const write = queue.writes.find(({ refusal }) => !refusal);
    if (!write || !app.isOnline || !app.playerId) break;

    const { idempotencyKey } = write;
    const answer = await dispatch(sendNextPart(write));
    if (!answer) continue;
    if (answer.error && (isPassing(answer.error) || answer.error.code === 'unauthorized')) break;

    if (answer.error) {
      dispatch(writeUpdated({ idempotencyKey, wasSent: false, refusal: answer.error.message }));
    } else {
      dispatch(writeAnswered({ write, data: answer.data }));
      dispatch(writeRemoved(idempotencyKey));
      dispatch(markStale(write.changes));
    }
    waitingForms.get(idempotencyKey)?.(answer);
  }
  isSending = false;
  for (const tell of waitingForms.values()) tell('queued');
};

/** Stores a write before sending it, then waits a little so that its form can show the answer. */
export const submitWrite =
  (write: QueuedWrite, replaces?: string): Thunk<Promise<Answer | 'queued'>> =>
  async (dispatch, getState) => {
    const key = write.idempotencyKey;
    const replaced = getState().queue.writes.find(
      ({ idempotencyKey }) => idempotencyKey === replaces,
    );
    dispatch(writeQueued({ write, replaces }));

    const patience = setTimeout(() => waitingForms.get(key)?.('queued'), FORM_PATIENCE);
    const answer = await new Promise<Answer | 'queued'>((resolve) => {
      waitingForms.set(key, resolve);
      void dispatch(sendQueue());
    });
    clearTimeout(patience);
    waitingForms.delete(key);

    // The form is still open and shows the refusal, so the queue goes back to how it was.
    if (answer !== 'queued' && answer.error) {
      dispatch(replaced ? writeQueued({ write: replaced, replaces: key }) : writeRemoved(key));
    }
    return answer;
  };
