import { type ServerEvents, TOPICS } from '@bwalo/core/api/live';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toast } from '@/shared/toast';
import { useAppDispatch, useClients, useIsOnline } from '@/store';
import { markStale } from '@/store/markStale';
import { sendQueue } from '@/store/sendQueue';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const onAlert: ServerEvents['alert'] = ({ kind, title }) => {
  if (kind !== 'paid') return toast.info(title);
  toast.done(title);
  void notificationAsync(NotificationFeedbackType.Success);
};

/** Keeps a signed-in app in step with the server while it is online and in front. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const { live } = useClients();
  const isInFront = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== 'background',
  );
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

    const { socket } = live;
    socket
      .on('changed', onChanged)
      .on('alert', onAlert)
      .on('connect', catchUp)
      .on('disconnect', miss);
    const close = live.open();
    catchUp();
    void dispatch(sendQueue());
    return () => {
      close();
      socket
        .off('changed', onChanged)
        .off('alert', onAlert)
        .off('connect', catchUp)
        .off('disconnect', miss);
    };
  }, [isActive, live, dispatch]);
}
