import { type ServerEvents, TOPICS } from '@bwalo/core/api/live';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { toast } from '@/shared/toast';
import { useAppDispatch, useClients, useIsOnline } from '@/store';
import { markStale } from '@/store/markStale';
import { hearMessage } from '@/store/messages';
import { sendQueue } from '@/store/sendQueue';
import { useIsInFront } from './useIsInFront';

const onAlert: ServerEvents['alert'] = ({ kind, title }) => {
  if (kind !== 'paid') return toast.info(title);
  toast.done(title);
  void notificationAsync(NotificationFeedbackType.Success);
};

/** Keeps a signed-in app in step with the server while it is online and in front. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const { live } = useClients();
  const isInFront = useIsInFront();
  const isActive = useIsOnline() && isInFront;
  const mayHaveMissedNews = useRef(false);

  useEffect(() => {
    const miss = () => void (mayHaveMissedNews.current = true);
    if (!isActive) return miss();
    const catchUp = () => {
      if (mayHaveMissedNews.current) dispatch(markStale(TOPICS));
      mayHaveMissedNews.current = false;
    };
    const onChanged: ServerEvents['changed'] = (topics) => dispatch(markStale(topics));
    const onMessage: ServerEvents['message:new'] = (...event) => dispatch(hearMessage(...event));
    const onConnect = () => {
      catchUp();
      // A message may have been sent after the chats were fetched and before the socket was up.
      dispatch(markStale(['Groups']));
    };

    const { socket } = live;
    socket
      .on('changed', onChanged)
      .on('alert', onAlert)
      .on('message:new', onMessage)
      .on('message:deleted', onMessage)
      .on('connect', onConnect)
      .on('connect_error', miss)
      .on('disconnect', miss);
    const close = live.open();
    catchUp();
    void dispatch(sendQueue());
    return () => {
      close();
      socket
        .off('changed', onChanged)
        .off('alert', onAlert)
        .off('message:new', onMessage)
        .off('message:deleted', onMessage)
        .off('connect', onConnect)
        .off('connect_error', miss)
        .off('disconnect', miss);
    };
  }, [isActive, live, dispatch]);
}
