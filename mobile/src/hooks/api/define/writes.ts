import type { Topic } from '@bwalo/core/api/live';
import type { Output, Request, Route } from '@bwalo/core/api/route';
import type { UnknownAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { type ApiError, isPassing } from '@/services/http';
import { toast } from '@/shared/toast';
import { type Thunk, useAppDispatch, useAppSelector, useClients, useIsOnline } from '@/store';
import { markStale } from '@/store/markStale';
import type { QueuedWrite } from '@/store/queueSlice';
import { submitWrite } from '@/store/sendQueue';

interface WriteOptions<R extends Route> {
  changes: Topic[];
  /** Puts the answer on screen at once, through a read's `entry`. */
  shows?: (answer: Output<R>) => UnknownAction;
}

interface RunOptions {
  /** The toast that confirms it. */
  done?: string;
  /** By default a failure is shown as a toast. */
  onError?: (error: ApiError) => void;
}

const toastError = (error: ApiError) => toast.error(error.message);

/** Makes the hook for a write that needs a connection. `run` gives undefined if it failed. */
export function defineWrite<R extends Route>(
  { method, path }: R,
  { changes, shows }: WriteOptions<R>,
) {
  return function useWrite() {
    const dispatch = useAppDispatch();
    const { http } = useClients();
    const [busy, setBusy] = useState(false);
    const unanswered = useRef<{ body: string; key: string }>(null);

    async function run(input: Request<R>, { done, onError = toastError }: RunOptions = {}) {
      // A second tap, or a retry after a lost answer, repeats the key and so can't act twice.
      const body = JSON.stringify(input);
      if (unanswered.current?.body !== body) unanswered.current = { body, key: randomUUID() };
      setBusy(true);
      const call = { method, path, input, idempotencyKey: unanswered.current.key };
      const answer = await http.send<Output<R>>(call);
      setBusy(false);

      if (!answer.error || !isPassing(answer.error)) {
        unanswered.current = null;
        dispatch(markStale(changes));
      }
      if (answer.error) return void onError(answer.error);
      if (shows) dispatch(shows(answer.data));
      if (done) toast.done(done);
      return answer.data;
    }

    return { run, busy, disabledReason: useIsOnline() ? undefined : 'This needs a connection.' };
  };
}

const toastQueued: Thunk = (_dispatch, getState) =>
  toast.info(
    getState().app.isOnline
      ? 'Still sending. You can carry on.'
      : 'Saved on this phone. It goes out when you are online.',
  );

type QueueOptions = RunOptions &
  Pick<QueuedWrite, 'title' | 'detail' | 'form'> & { replaces?: string };

/** Makes the hook for a write that waits in the queue when there is no connection. */
export function defineQueuedWrite<R extends Route>(
  { method, path }: R,
  { changes, shows }: WriteOptions<R>,
) {
  return function useQueuedWrite() {
    const dispatch = useAppDispatch();
    const [busy, setBusy] = useState(false);
    const queued = useAppSelector(
      ({ queue }) => queue.writes.filter((write) => write.path === path && write.method === method),
      shallowEqual,
    ) as QueuedWrite<Request<R>>[];

    /** Gives the answer, or 'queued', or undefined if the server refused it. */
    async function run(input: Request<R>, options: QueueOptions) {
      const { done, onError = toastError, replaces, ...described } = options;
      const write = { method, path, input, changes, idempotencyKey: randomUUID(), ...described };
      setBusy(true);
      const answer = await dispatch(submitWrite(write, replaces));
      setBusy(false);

      if (answer === 'queued') {
        if (done) dispatch(toastQueued);
        return answer;
      }
      if (answer.error) return void onError(answer.error);
      const data = answer.data as Output<R>;
      if (shows) dispatch(shows(data));
      if (done) toast.done(done);
      return data;
    }

    return { run, busy, queued };
  };
}
