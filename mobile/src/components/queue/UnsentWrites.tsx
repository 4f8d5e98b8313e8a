import { Section } from '@/shared/Section';
import { useAppSelector } from '@/store';
import { QueuedWriteCard } from './QueuedWriteCard';

export function UnsentWrites() {
  const writes = useAppSelector(({ queue }) => queue.writes);
  if (writes.length === 0) return null;
  return (
    <Section title="Waiting to send">
      {writes.map((write) => (
        <QueuedWriteCard key={write.idempotencyKey} write={write} />
      ))}
    </Section>
  );
}
