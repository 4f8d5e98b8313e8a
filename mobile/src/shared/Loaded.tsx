import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/constants/theme';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Inline, Stack } from './Layout';
import type { Remote } from './remote';

function Skeleton() {
  return (
    <Stack role="progressbar" aria-label="Loading">
      {[1, 0.7, 0.4].map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Inline gap="md">
            <View style={styles.tile} />
            <Stack gap="sm" grow>
              <View style={[styles.line, styles.long]} />
              <View style={styles.line} />
            </Stack>
          </Inline>
        </Card>
      ))}
    </Stack>
  );
}

/** What stands in for data that isn't here: a skeleton, or the cause with Retry. */
export function NotLoaded({ remote: { error, refresh } }: { remote: Remote<unknown> }) {
  if (!error) return <Skeleton />;
  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      title={isOffline ? "Can't connect" : "This didn't load"}
      text={isOffline ? 'Check your data or Wi-Fi, then try again.' : error.message}
    >
      <Button label="Retry" icon="refresh" onPress={refresh} />
    </EmptyState>
  );
}

export function Loaded<T>({
  remote,
  children,
}: {
  remote: Remote<T>;
  children: (data: T) => ReactNode;
}) {
  return remote.data === undefined ? <NotLoaded remote={remote} /> : children(remote.data);
}

const styles = StyleSheet.create({
  tile: { width: 48, height: 48, borderRadius: radius.control, backgroundColor: colours.mist },
  line: {
    width: '40%',
    height: space.md,
    borderRadius: radius.round,
    backgroundColor: colours.line,
  },
  long: { width: '70%' },
});
