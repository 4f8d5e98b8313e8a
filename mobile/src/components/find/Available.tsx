import { useNavigation } from '@react-navigation/native';
import { QueuedWriteCard } from '@/components/queue/QueuedWriteCard';
import { usePostWindow, useWindows } from '@/hooks/api/find';
import { useNow } from '@/hooks/useNow';
import { useSearchCity } from '@/hooks/useSearchCity';
import { Button } from '@/shared/Button';
import { ChoiceChips } from '@/shared/Chip';
import { EmptyState } from '@/shared/EmptyState';
import { NotLoaded } from '@/shared/Loaded';
import { ScrollBody } from '@/shared/ScrollBody';
import { useFindParams } from './findTab';
import { FreePlayers } from './FreePlayers';
import { WindowCard } from './WindowCard';
import { describeStart } from './windowDraft';

export function Available() {
  const navigation = useNavigation();
  const { windowId, show } = useFindParams();
  const city = useSearchCity();
  const now = useNow();
  const remote = useWindows();
  const windows = remote.data ?? [];
  const shown = windows.find(({ id }) => id === windowId) ?? windows[0];
  const unsent = usePostWindow().queued.map((write) => (
    <QueuedWriteCard key={write.idempotencyKey} write={write} />
  ));

  if (!shown) {
    // Posting works offline, so having no connection doesn't hide the way to it.
    const canPost = !!remote.data || remote.error?.code === 'offline';
    return (
      <ScrollBody onRefresh={remote.refresh}>
        {unsent}
        {canPost ? (
          <EmptyState
            icon="hand-wave-outline"
            title="Free to play?"
            text={`Post a time, and see who else in ${city} is free then.`}
          >
            <Button label="Post a time" onPress={() => navigation.navigate('FreeTime')} />
          </EmptyState>
        ) : (
          <NotLoaded remote={remote} />
        )}
      </ScrollBody>
    );
  }
  return (
    <FreePlayers
      key={`${shown.id} ${shown.from} ${shown.to}`}
      mine={shown}
      onRefresh={remote.refresh}
    >
      {unsent}
      <WindowCard mine={shown} />
      {windows.length > 1 && (
        <ChoiceChips
          options={windows.map((one) => ({ value: one.id, label: describeStart(one, now) }))}
          value={shown.id}
          onChange={(id) => show({ windowId: id })}
        />
      )}
    </FreePlayers>
  );
}
