import { useEffect } from 'react';
import { useClients } from '@/store';

const watcherCounts = new Map<string, number>();

/** Hears of changes to something public, such as a match or a tournament, while it is on screen. */
export function useWatch(id: string): void {
  const { socket } = useClients().live;
  useEffect(() => {
    const count = (step: number) =>
      watcherCounts.set(id, (watcherCounts.get(id) ?? 0) + step).get(id);
    const watch = () => socket.emit('watch', id);
    count(1);
    if (socket.connected) watch();
    socket.on('connect', watch);
    return () => {
      socket.off('connect', watch);
      if (count(-1) === 0 && socket.connected) socket.emit('unwatch', id);
    };
  }, [socket, id]);
}
